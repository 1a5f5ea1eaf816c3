import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';

import { randomToken, sha256 } from '../../secrets/secrets.ts';
import { Settings } from '../../settings/settings.ts';
import type { Delivery } from '../delivery.entity.ts';
import { LINK_DAYS } from './link-lifetime.ts';
import { WatchLink } from './watch-link.entity.ts';
import { unknownLink } from './watch-refusals.ts';

const LINK_MS = LINK_DAYS * 24 * 60 * 60 * 1000;

@Injectable()
export class WatchLinkService {
  constructor(
    @InjectRepository(WatchLink) private readonly links: Repository<WatchLink>,
    private readonly settings: Settings,
  ) {}

  /** Gives a new address for the recipient's mail. Only its token's hash is kept. */
  async issue({ id: deliveryId }: Delivery): Promise<string> {
    const token = randomToken();
    await this.links.insert({
      tokenHash: sha256(token),
      deliveryId,
      expiresAt: new Date(Date.now() + LINK_MS),
    });
    return `${this.settings.publicUrl}/watch/${token}`;
  }

  /** Finds an expired link too. */
  async find(token: string): Promise<WatchLink> {
    const [link] = await this.links.find({
      where: { tokenHash: sha256(token) },
      relations: { delivery: { submission: { user: true } } },
    });
    if (!link) throw unknownLink();
    return link;
  }
}
