import { DefaultNamingStrategy } from 'typeorm';

/** Stores `gitEmails` as `git_emails`, so that SQL needs no quotes. */
export class SnakeCaseNaming extends DefaultNamingStrategy {
  override columnName(propertyName: string, customName: string | undefined, prefixes: string[]): string {
    const name = super.columnName(propertyName, customName ?? propertyName, prefixes);
    return name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
  }
}
