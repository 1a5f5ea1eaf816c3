import { PLATFORM_LIMIT_CHOICE, type SizeChoice } from '@shiftreel/core';

import { createHttpBackend } from '../../src/utils/api/createHttpBackend';
import { createPhoneDevice } from '../../src/utils/device/phone/createPhoneDevice';
import { describeJob } from '../../src/utils/jobs/describeJob';
import { planJob } from '../../src/utils/jobs/planJob';
import { createServices, type Services } from '../../src/utils/services/createServices';
import { passUntil } from '../native/clock';
import { appFiles, type StoredFile } from '../native/disk';
import { browser, redirectBrowser } from '../native/links';
import { library } from '../native/pickers';
import { serveOverHttp } from './serveOverHttp';

export const TODAY = '2027-01-07';
export const SIGN_IN_LINK = 'shiftreel://sign-in?code=employee';
export const HALF: SizeChoice = { mode: 'Percent', modeValue: 50 };

/** The real services and engine on the faked phone, without screens. */
export class PhoneApp {
  readonly backend = serveOverHttp();
  services: Services;

  start() {
    const device = createPhoneDevice();
    this.services = createServices(device, {
      auth: this.backend.auth,
      signedInAs: (credentials) => {
        const { uploads, platform } = createHttpBackend(device).signedInAs(credentials);
        return {
          uploads,
          platform: { ...this.backend.signedInAs(credentials).platform, send: platform.send },
        };
      },
    });
  }

  async launch() {
    this.start();
    await passUntil(() => this.workspace !== undefined);
    return this;
  }

  async openSignInPage() {
    void this.services.auth.signIn();
    await passUntil(() => browser.page);
  }

  async signIn() {
    await this.openSignInPage();
    redirectBrowser(SIGN_IN_LINK);
    await passUntil(() => this.workspace);
    return this;
  }

  /** Picks the video from the gallery and presses Compress. */
  async addVideo(video: StoredFile, choice = PLATFORM_LIMIT_CHOICE, date = TODAY) {
    const { intake } = this.services;
    library.choice = video;
    await intake.pick('gallery', date);
    await intake.handOver((kept) => this.workspace.outbox.start(date, kept, planJob(kept, choice).plan));
  }

  pressSend() {
    return this.workspace.outbox.send(TODAY, { video: true, report: null });
  }

  reach(state: string, percent = 0) {
    return passUntil(() => this.job?.stage.state === state && (this.shownJob.percent ?? 0) >= percent);
  }

  get workspace() {
    return this.services.workspace.getState();
  }

  get held() {
    return this.services.intake.held.all()[0];
  }

  get job() {
    return this.workspace?.outbox.jobOf(TODAY);
  }

  get shownJob() {
    return describeJob(this.job, this.workspace.runner.progress.get(this.job.id));
  }

  get uploaded() {
    return [...this.backend.uploads.sessions.values()][0].bytes;
  }
}

export const launchedApp = () => new PhoneApp().launch();

export const signedInApp = async () => (await launchedApp()).signIn();

/** The app's files anywhere on the phone, by their endings. */
export const filesLeft = () =>
  appFiles()
    .map((uri) => uri.replace(/^.*\/[^.]*\./, ''))
    .sort();
