/** Fields that are only valid in combination, so they are sent and merged as one value. */
export type FieldGroups = readonly (readonly string[])[];

export const TASK_FIELD_GROUPS: FieldGroups = [
  ['dueDate', 'dueTime', 'repeatRule'],
  ['projectId', 'parentTaskId'],
];

export const EVENT_FIELD_GROUPS: FieldGroups = [['start', 'end', 'isAllDay']];

export const BOOKING_LINK_FIELD_GROUPS: FieldGroups = [
  ['fromDate', 'toDate'],
  ['dayStart', 'dayEnd', 'durationMin'],
];

export const USER_FIELD_GROUPS: FieldGroups = [['workdayStart', 'workdayEnd']];

export function getFieldGroup(fieldName: string, fieldGroups: FieldGroups): readonly string[] {
  return fieldGroups.find(group => group.includes(fieldName)) ?? [fieldName];
}
