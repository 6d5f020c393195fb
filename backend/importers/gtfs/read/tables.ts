import { sum } from "d3-array";
import type { ZipMember } from "../../../files/zip";
import { rowsOf } from "./rows";

export type Row<Column extends string> = Record<Column, string>;

/** The tables of one feed, and the count of what was wrong in them. */
export class Tables {
  /** By what was done and why, such as "stop_times.txt, skipped: unknown stop". */
  readonly flaws = new Map<string, number>();
  private bytesRead = 0;

  constructor(
    private readonly members: ZipMember[],
    private readonly progress: (fraction: number) => void,
  ) {}

  find(table: string): ZipMember | undefined {
    const [member, second] = this.members.filter(({ name }) => name.toLowerCase() === table);
    if (second) throw new Error(`holds ${table} more than once. Zip each feed by itself.`);
    return member;
  }

  note(flaw: string): void {
    this.flaws.set(flaw, (this.flaws.get(flaw) ?? 0) + 1);
  }

  /**
   * Streams a table, if the feed has it. `take` gets the same object for every row, with "" for what is absent, and
   * returns the reason if it skips the row.
   */
  async read<Needed extends string, Optional extends string = never>(
    table: string,
    columns: { needed: readonly Needed[]; optional?: readonly Optional[] },
    take: (row: Row<Needed | Optional>) => string | void,
  ): Promise<void> {
    const names = [...columns.needed, ...(columns.optional ?? [])];
    const row = Object.fromEntries(names.map((name) => [name, ""])) as Row<Needed | Optional>;
    let places: number[] | undefined;
    let width = 0;
    await this.stream(table, (cells) => {
      if (!cells[0]?.trim() && !cells.join("").trim()) return;
      if (!places) {
        const header = cells.map((cell) => cell.trim().toLowerCase());
        const lacking = columns.needed.find((name) => !header.includes(name));
        if (lacking)
          throw new Error(`${table} has no column ${lacking}. Its first row must name them, between commas.`);
        places = names.map((name) => header.indexOf(name));
        width = header.length;
        return;
      }
      // A comma outside quotation marks has shifted the values into the wrong columns.
      if (cells.length > width && cells[width]!.trim()) return this.note(`${table}, skipped: too many values`);
      for (let column = 0; column < names.length; column++) {
        if (places[column]! >= 0) row[names[column]!] = cells[places[column]!]?.trim() ?? "";
      }
      const reason = take(row);
      if (reason) this.note(`${table}, skipped: ${reason}`);
    });
  }

  private async stream(table: string, take: (cells: string[]) => void): Promise<void> {
    const member = this.find(table);
    if (!member) return;
    const allBytes = sum(this.members, ({ bytes }) => bytes);
    const advance = (length: number): void => this.progress(Math.min(1, (this.bytesRead += length) / allBytes));
    for await (const rows of rowsOf(member, advance)) rows.forEach(take);
  }
}
