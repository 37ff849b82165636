import type { Generated } from 'kysely';
import type { UserSpotTable } from './spotTables';

/** The lexemes without digits of all spots, inserted by a trigger. Candidates for misspelled words; never sent. */
export interface SearchWordTable {
  word: string;
}

/** Spots published up to `readUntil` are read, with or without a `readMark`. */
export interface ReadPositionTable {
  userId: string;
  readUntil: Date;
}

/** The most liked spots of a period, with the likes that they had received by `countedAt`. */
export interface LikeTallyTable {
  period: 'week' | 'allTime';
  spotId: string;
  likeCount: number;
  countedAt: Date;
}

export interface PollTable {
  id: Generated<string>;
  /** Null after the spot was deleted, as for `spotBId`. */
  spotAId: string | null;
  spotBId: string | null;
  question: string;
  activeFrom: Date;
  activeTo: Date;
  /** The calendar day of a daily poll; null for a moderator's poll. */
  dailyDate: string | null;
}

export interface PollVoteTable {
  pollId: string;
  userId: string;
  choice: 'A' | 'B';
}

/** A closed day that had votes. */
export interface CarOfDayTable {
  date: string;
  /** Null when no spot could win, and after the winner was deleted. */
  spotId: string | null;
  /** The winner's votes; 0 when no spot could win. */
  voteCount: number;
}

export interface CarOfDayVoteTable {
  date: string;
  userId: string;
  spotId: string;
}

export interface DiscoverTables {
  searchWord: SearchWordTable;
  readMark: UserSpotTable;
  readPosition: ReadPositionTable;
  likeTally: LikeTallyTable;
  poll: PollTable;
  pollVote: PollVoteTable;
  carOfDay: CarOfDayTable;
  carOfDayVote: CarOfDayVoteTable;
}
