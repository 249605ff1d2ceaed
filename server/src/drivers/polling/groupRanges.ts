interface AddressRange {
  readonly offset: number;
  readonly length: number;
}

interface RangeGroup<Member> extends AddressRange {
  readonly members: readonly Member[];
}

/** Joins the ranges of one address space into few requests, sorted by offset. No range is ever split. */
export function groupRanges<Member extends AddressRange>(
  ranges: readonly Member[],
  { maxLength, maxGap }: { readonly maxLength: number; readonly maxGap: number },
): RangeGroup<Member>[] {
  const groups: { offset: number; length: number; members: Member[] }[] = [];
  for (const range of ranges.toSorted((first, second) => first.offset - second.offset)) {
    const group = groups.at(-1);
    const endOffset = range.offset + range.length;
    if (
      group &&
      range.offset <= group.offset + group.length + maxGap &&
      endOffset - group.offset <= maxLength
    ) {
      group.length = Math.max(group.length, endOffset - group.offset);
      group.members.push(range);
    } else {
      groups.push({ offset: range.offset, length: range.length, members: [range] });
    }
  }
  return groups;
}
