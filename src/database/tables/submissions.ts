import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { surveys } from './surveys';

/** Every submission made on this phone. The id is the `submissionId`. */
export const submissions = sqliteTable(
  'submissions',
  {
    id: text().primaryKey(),
    surveyId: text()
      .notNull()
      .references(() => surveys.id),
    /** The order of the server's confirmations. Null unless the submission is due a restore check. */
    deliveryNumber: integer(),
  },
  (table) => [index('submissions_survey_index').on(table.surveyId)],
);
