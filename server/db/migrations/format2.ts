import { convertRows } from './format2Rows';
import { script, type Migration } from './script';

// SQLite cannot drop a foreign key, so the two tables of records are made anew.
const reshape = script(
  ({ text, keyOnly }) => `
    alter table organisations add column "feedReadPosition" integer;
    alter table clients add column "lastSentOn" ${text} not null default '';
    update clients set "lastSentOn" = cast(current_date as text);
    alter table receipts drop column day;
    create table "trialWrites" (filler text not null);
    alter table assignments add column missed integer not null default 0;

    drop index "assignmentRecordsByDay";
    drop index "unfinishedAssignmentRecords";
    alter table "assignmentRecords" rename to "formerRecords";
    create table "assignmentRecords" (
      "orgId" ${text} not null,
      "assignmentId" ${text} not null,
      "employeeId" ${text} not null,
      day ${text} not null,
      "lastDay" ${text} not null,
      "tourDay" ${text} not null,
      start ${text},
      "end" ${text},
      "clientId" ${text},
      status text not null,
      missed integer not null,
      billable integer not null,
      flags text not null,
      "receivedAt" ${text} not null,
      "flaggedAt" ${text} not null,
      payload text not null,
      primary key ("orgId", "assignmentId", "employeeId")
    );
    create index "assignmentRecordsByDay"
      on "assignmentRecords" ("orgId", day, "employeeId", "assignmentId");
    create index "assignmentRecordsByClient" on "assignmentRecords" ("orgId", "clientId", day);
    create index "assignmentRecordsByEnd"
      on "assignmentRecords" ("orgId", "employeeId", "end", start);
    create index "assignmentRecordsByLastDay" on "assignmentRecords" ("orgId", "lastDay")
      where "lastDay" > day;
    create index "unfinishedAssignmentRecords" on "assignmentRecords" ("orgId", "employeeId", day)
      where status in ('in_progress', 'paused', 'ended');
    create index "flaggedAssignmentRecords" on "assignmentRecords" ("orgId", flags, "assignmentId")
      where flags <> '[]';

    alter table "timeEntries" add column "basedOn" text;
    alter table "timeEntries" add column "tookBack" integer not null default 0;
    alter table "timeEntries" add column "receivedAt" ${text} not null default '';
    create index "breaksByEnd" on "timeEntries" ("orgId", "employeeId", "end", start)
      where kind = 'break';

    alter table "taskRecords" rename to "formerTaskRecords";
    create table "taskRecords" (
      "orgId" ${text} not null,
      "taskId" ${text} not null,
      "employeeId" ${text} not null,
      "receivedAt" ${text} not null,
      payload text not null,
      primary key ("orgId", "taskId", "employeeId")
    );
    insert into "taskRecords"
      select former."orgId", "taskId", former."employeeId", coalesce("doneAt", ''),
        '{"status":"done","deviceId":"' || "deviceId" || '","revision":' || cast(revision as bigint) || '}'
      from "formerTaskRecords" former
      join tasks on tasks."orgId" = former."orgId" and tasks.id = "taskId";
    drop table "formerTaskRecords";

    alter table refusals add column "itemId" ${text} not null default '';
    alter table refusals add column "receivedAt" ${text} not null default '';
    alter table refusals add column "assignmentId" ${text} not null default '';
    alter table refusals add column "clientName" text not null default '';
    create index "refusalsByEntity" on refusals ("orgId", "entityId");

    create table corrections (
      "orgId" ${text} not null,
      "employeeId" ${text} not null,
      id ${text} not null,
      "targetId" ${text} not null,
      day ${text} not null,
      "receivedAt" ${text} not null,
      payload text not null,
      primary key ("orgId", id, "employeeId")
    );
    create index "correctionsByDay" on corrections ("orgId", day, "employeeId");

    create table conflicts (
      "orgId" ${text} not null,
      "employeeId" ${text} not null,
      entity ${text} not null,
      "entityId" ${text} not null,
      "deviceId" ${text} not null,
      revision double precision not null,
      day ${text} not null,
      "receivedAt" ${text} not null,
      held integer not null,
      payload text not null,
      primary key ("orgId", "entityId", entity, "employeeId", "deviceId", revision)
    );
    create index "conflictsByDay" on conflicts ("orgId", day, "employeeId");

    create table withdrawals (
      "orgId" ${text} not null,
      "assignmentId" ${text} not null,
      "employeeId" ${text} not null,
      day ${text} not null,
      "takenById" ${text},
      primary key ("orgId", "assignmentId", "employeeId", day),
      foreign key ("orgId", "assignmentId") references assignments on delete cascade
    ) ${keyOnly};
    create index "withdrawalsByDay" on withdrawals ("orgId", day, "employeeId");

    create table contacts (
      "orgId" ${text} not null,
      "employeeId" ${text} not null,
      at ${text} not null,
      primary key ("orgId", "employeeId")
    ) ${keyOnly};

    create table tombstones (
      "orgId" ${text} not null,
      kind ${text} not null,
      id ${text} not null,
      billed integer not null,
      primary key ("orgId", kind, id)
    ) ${keyOnly}`,
);

// Where its event was purged, a time of the row's own stands in for that of its arrival.
const finish = script(
  () => `
    update refusals set "receivedAt" = day || 'T12:00:00.000Z' where "receivedAt" = '';
    update refusals set "assignmentId" = "entityId" where entity = 'assignment';
    drop table "formerRecords"`,
);

/** Records stand on their own: they get their copy of the plan, and need no row in it. */
export const format2: Migration = async (tx, dialect) => {
  await reshape(tx, dialect);
  await convertRows(tx);
  await finish(tx, dialect);
};
