import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';

import type { GitRepository } from './gitRepository.ts';

function serve(repository: GitRepository, request: IncomingMessage, response: ServerResponse) {
  const isGreeting = request.method === 'GET';
  const args = [
    'upload-pack',
    '--stateless-rpc',
    ...(isGreeting ? ['--advertise-refs'] : []),
    repository.path,
  ];
  const env = { PATH: process.env.PATH, GIT_PROTOCOL: 'version=2' };
  response.setHeader(
    'content-type',
    `application/x-git-upload-pack-${isGreeting ? 'advertisement' : 'result'}`,
  );
  request.pipe(execFile('git', args, { env, encoding: 'buffer' }, (_, output) => response.end(output)).stdin);
}

/** Serves a repository over HTTP on loopback, to whoever gives `login` ("user:password"). It ignores filters. */
export async function startGitHost(repository: GitRepository, login: string) {
  let gate = Promise.resolve();
  let visits = 0;
  const server = createServer(async (request, response) => {
    await gate;
    if (request.headers.authorization !== `Basic ${btoa(login)}`) {
      response.writeHead(401, { 'www-authenticate': 'Basic realm="git"' }).end();
      return;
    }
    if (request.method === 'GET') visits++;
    serve(repository, request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const place = `127.0.0.1:${(server.address() as AddressInfo).port}/project.git`;

  return {
    place,
    url: `http://${login}@${place}`,
    /** How many git commands have been let in. */
    visits: () => visits,
    connections: promisify(server.getConnections.bind(server)),
    /** Answers nothing until the returned function is called. */
    hang() {
      let release;
      gate = new Promise((resolve) => (release = resolve));
      return release;
    },
    stop: () => server.close().closeAllConnections(),
  };
}
