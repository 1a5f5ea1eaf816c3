import type { Writable } from 'node:stream';

import type { Abstract, INestApplicationContext, Type } from '@nestjs/common';

/** What a command works with: the server's providers, and somewhere to print. */
export class Admin {
  private app?: Promise<INestApplicationContext>;

  constructor(
    private readonly open: () => Promise<INestApplicationContext>,
    readonly out: Writable,
    readonly err: Writable,
  ) {}

  /** The first call reads the settings and connects, so `--help` needs neither. */
  async get<Provider>(token: Type<Provider> | Abstract<Provider>): Promise<Provider> {
    this.app ??= this.open();
    return (await this.app).get(token);
  }

  print(line: string): void {
    this.out.write(`${line}\n`);
  }

  printTable(header: readonly string[], rows: readonly (readonly string[])[]): void {
    const widths = header.map((title, column) =>
      rows.reduce((width, row) => Math.max(width, row[column]?.length ?? 0), title.length),
    );
    const lines = [header, ...rows].map((row) => row.map((cell, column) => cell.padEnd(widths[column] ?? 0)));
    this.print(lines.map((cells) => cells.join('  ').trimEnd()).join('\n'));
  }
}
