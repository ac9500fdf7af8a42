import type { ExportSection } from '../rules/rule';
import { TABLE_RULES } from '../rules/tables';
import { fromBatches, fromRows, fromValue, type Source } from './json';
import * as queries from './queries';
import { accountAndSettings, inboxPages, ownIdentifiers } from './readers';

/** The path in the zip, what the zip's README says of it, and where its content comes from. */
type JsonFile = [path: string, about: string, source: Source];

export const SECTIONS: Record<ExportSection, JsonFile[]> = {
  account: [['account.json', 'Your profile and settings', fromValue(accountAndSettings)]],
  runs: [['runs.json', 'Each run’s totals, splits and station', fromRows(queries.ownRuns)]],
  stations: [['stations.json', 'The stations you founded', fromRows(queries.foundedStations)]],
  cheers: [['cheers.json', 'The cheers you gave', fromRows(queries.cheersGiven)]],
  comments: [
    ['comments-written.json', 'Your comments', fromRows(queries.commentsWritten)],
    ['comments-received.json', 'Comments on your runs', fromRows(queries.commentsReceived)],
  ],
  following: [
    ['following.json', 'Whom you follow or asked to follow', fromRows(queries.followees)],
    ['followers.json', 'Who follows you or asked to', fromRows(queries.followers)],
    ['muted.json', 'Whom you muted', fromRows(queries.muted)],
    ['blocked.json', 'Whom you blocked', fromRows(queries.blocked)],
  ],
  contacts: [
    ['found-by.json', 'Your number and addresses, and who may find you', fromValue(ownIdentifiers)],
    ['dismissed.json', 'The matches you dismissed', fromRows(queries.dismissed)],
  ],
  notifications: [['inbox.json', 'Your inbox', fromBatches(inboxPages)]],
  reports: [['reports.json', 'The reports you made', fromRows(queries.reportsMade)]],
  cards: [['cards.json', 'Which run each of your run cards shows', fromRows(queries.ownCards)]],
};

const declared = Object.values(TABLE_RULES).flatMap((rule) =>
  typeof rule.export === 'string' ? rule.export : [],
);

/** The files of every section that a table declares. */
export const JSON_FILES = [...new Set(declared)]
  .flatMap((section) => SECTIONS[section])
  .sort(([one], [other]) => one.localeCompare(other));
