import { script } from './script';

export const initial = script(
  ({ text, keyOnly }) => `
    create table organisations (
      id ${text} not null primary key,
      name text not null,
      "timeZone" text not null,
      "officeKeyHash" ${text} not null unique,
      "feedPosition" integer not null
    );

    create table employees (
      "orgId" ${text} not null references organisations,
      id ${text} not null,
      "displayName" text not null,
      "personnelNo" ${text} not null,
      username ${text} not null,
      email ${text},
      team ${text},
      active integer not null,
      "passwordHash" text,
      "importedPasswordHash" text,
      primary key ("orgId", id)
    );

    create table "tokenPairs" (
      "accessHash" ${text} not null primary key,
      "refreshHash" ${text} not null unique,
      "sessionId" ${text} not null,
      "orgId" ${text} not null,
      "employeeId" ${text} not null,
      "accessExpiresAt" ${text} not null,
      "refreshExpiresAt" ${text} not null,
      used integer not null,
      foreign key ("orgId", "employeeId") references employees
    );
    create index "tokenPairsBySession" on "tokenPairs" ("sessionId");
    create index "tokenPairsByEmployee" on "tokenPairs" ("orgId", "employeeId");

    create table "signInFailures" (
      "accountHash" ${text} not null primary key,
      count integer not null,
      "expiresAt" ${text} not null
    );
    create index "signInFailuresByExpiry" on "signInFailures" ("expiresAt");

    create table clients (
      "orgId" ${text} not null references organisations,
      id ${text} not null,
      "displayName" text not null,
      "addressText" text not null,
      "careNotes" text not null,
      primary key ("orgId", id)
    );

    create table catalogue (
      "orgId" ${text} not null references organisations,
      code ${text} not null,
      label text not null,
      unit text not null,
      "maxQuantity" double precision not null,
      active integer not null,
      primary key ("orgId", code)
    );

    create table tours (
      "orgId" ${text} not null,
      id ${text} not null,
      day ${text} not null,
      name ${text} not null,
      "ownerEmployeeId" ${text} not null,
      "importedOwnerId" ${text} not null,
      version integer not null,
      primary key ("orgId", id),
      foreign key ("orgId", "ownerEmployeeId") references employees
    );
    create index "toursByDay" on tours ("orgId", day, "ownerEmployeeId");

    create table assignments (
      "orgId" ${text} not null,
      id ${text} not null,
      day ${text} not null,
      "tourId" ${text},
      "importedTourId" ${text},
      "clientId" ${text} not null,
      "ownerEmployeeId" ${text} not null,
      "importedOwnerId" ${text} not null,
      "formerOwnerIds" text not null,
      "plannedStart" ${text} not null,
      "plannedEnd" ${text} not null,
      "plannedServices" text not null,
      notes text,
      cancelled integer not null,
      status text not null,
      "actualStart" ${text},
      "actualEnd" ${text},
      version integer not null,
      primary key ("orgId", id),
      foreign key ("orgId", "tourId") references tours,
      foreign key ("orgId", "clientId") references clients,
      foreign key ("orgId", "ownerEmployeeId") references employees
    );
    create index "assignmentsByDay" on assignments ("orgId", day, "ownerEmployeeId", id);
    create index "assignmentsByTour" on assignments ("orgId", "tourId");
    create index "assignmentsByClient" on assignments ("orgId", "clientId");

    create table "assignmentRecords" (
      "orgId" ${text} not null,
      "assignmentId" ${text} not null,
      "employeeId" ${text} not null,
      day ${text} not null,
      status text not null,
      billable integer not null,
      "deviceId" text not null,
      revision double precision not null,
      flags text not null,
      payload text not null,
      primary key ("orgId", "assignmentId", "employeeId"),
      foreign key ("orgId", "assignmentId") references assignments on delete cascade
    );
    create index "assignmentRecordsByDay"
      on "assignmentRecords" ("orgId", day, "employeeId", "assignmentId");
    create index "unfinishedAssignmentRecords" on "assignmentRecords" ("orgId", "employeeId", day)
      where status in ('in_progress', 'paused', 'ended');

    create table "timeEntries" (
      "orgId" ${text} not null,
      "employeeId" ${text} not null,
      id ${text} not null,
      day ${text} not null,
      kind text not null,
      start ${text} not null,
      "end" ${text},
      "deviceId" text not null,
      revision double precision not null,
      flags text not null,
      entry text not null,
      primary key ("orgId", "employeeId", id),
      foreign key ("orgId", "employeeId") references employees
    );
    create index "timeEntriesByDay" on "timeEntries" ("orgId", day, "employeeId", id);
    create index "timeEntriesByStart" on "timeEntries" ("orgId", "employeeId", start);
    create index "openTimeEntries" on "timeEntries" ("orgId", "employeeId", day)
      where "end" is null;

    create table tasks (
      "orgId" ${text} not null,
      id ${text} not null,
      "employeeId" ${text} not null,
      "formerOwnerIds" text not null,
      title text not null,
      body text not null,
      "dueAt" ${text},
      priority text not null,
      comment text,
      "doneAt" ${text},
      primary key ("orgId", id),
      foreign key ("orgId", "employeeId") references employees
    );
    create index "tasksByEmployee" on tasks ("orgId", "employeeId", "doneAt");

    create table "taskRecords" (
      "orgId" ${text} not null,
      "taskId" ${text} not null,
      "employeeId" ${text} not null,
      "deviceId" text not null,
      revision double precision not null,
      primary key ("orgId", "taskId", "employeeId"),
      foreign key ("orgId", "taskId") references tasks on delete cascade
    );

    create table receipts (
      "orgId" ${text} not null,
      "employeeId" ${text} not null,
      "itemId" ${text} not null,
      fingerprint text not null,
      day ${text} not null,
      primary key ("orgId", "employeeId", "itemId")
    ) ${keyOnly};

    create table refusals (
      "orgId" ${text} not null,
      "employeeId" ${text} not null,
      fingerprint ${text} not null,
      day ${text} not null,
      entity text not null,
      "entityId" ${text} not null,
      code text not null,
      message text not null,
      primary key ("orgId", "employeeId", fingerprint)
    );
    create index "refusalsByDay" on refusals ("orgId", day, "employeeId", fingerprint);

    create table takeovers (
      "orgId" ${text} not null,
      id ${text} not null,
      day ${text} not null,
      "targetType" text not null,
      "targetId" ${text} not null,
      "fromEmployeeId" ${text} not null,
      "toEmployeeId" ${text} not null,
      "requestedAt" ${text} not null,
      primary key ("orgId", id)
    );

    create table threads (
      "orgId" ${text} not null references organisations,
      id ${text} not null,
      title text not null,
      position integer not null,
      primary key ("orgId", id)
    );

    create table "threadMembers" (
      "orgId" ${text} not null,
      "threadId" ${text} not null,
      "employeeId" ${text} not null,
      "readPosition" integer not null,
      primary key ("orgId", "threadId", "employeeId"),
      foreign key ("orgId", "threadId") references threads on delete cascade,
      foreign key ("orgId", "employeeId") references employees
    );
    create index "threadMembersByEmployee" on "threadMembers" ("orgId", "employeeId");

    create table messages (
      "orgId" ${text} not null,
      "threadId" ${text} not null,
      position integer not null,
      id ${text} not null unique,
      day ${text} not null,
      "senderId" ${text} not null,
      "senderName" text not null,
      "clientId" ${text} not null,
      text text not null,
      "sentAt" ${text} not null,
      primary key ("orgId", "threadId", position),
      unique ("orgId", "threadId", "senderId", "clientId"),
      foreign key ("orgId", "threadId") references threads on delete cascade
    );

    create table "feedEvents" (
      "orgId" ${text} not null,
      position integer not null,
      nonce text not null,
      day ${text} not null,
      type text not null,
      at ${text} not null,
      "itemId" ${text},
      "employeeId" ${text} not null,
      "entityId" ${text} not null,
      "clientId" ${text},
      billable integer not null,
      flags text not null,
      data text not null,
      primary key ("orgId", position)
    )`,
);
