import { DefaultNamingStrategy, type Table } from 'typeorm';

/** Stores `gitEmails` as `git_emails`, so that SQL needs no quotes, and names keys and indexes as PostgreSQL does. */
export class SnakeCaseNaming extends DefaultNamingStrategy {
  override columnName(propertyName: string, customName: string | undefined, prefixes: string[]): string {
    const name = super.columnName(propertyName, customName ?? propertyName, prefixes);
    return name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
  }

  override foreignKeyName(table: Table | string, columns: string[]): string {
    return this.nameOf(table, columns, 'fkey');
  }

  override uniqueConstraintName(table: Table | string, columns: string[]): string {
    return this.nameOf(table, columns, 'key');
  }

  override relationConstraintName(table: Table | string, columns: string[]): string {
    return this.nameOf(table, columns, 'key');
  }

  override indexName(table: Table | string, columns: string[]): string {
    return this.nameOf(table, columns, 'idx');
  }

  private nameOf(table: Table | string, columns: string[], suffix: string): string {
    return [this.getTableName(table), ...columns, suffix].join('_');
  }
}
