/**
 * The root key of each resource. A hook appends its own parts, as in
 * `[...queryKeys.events, 'detail', eventId]`, so invalidating a root refreshes all of them.
 */
export const queryKeys = {
  currentUser: ['currentUser'],
  schools: ['schools'],
  events: ['events'],
  categories: ['categories'],
  venues: ['venues'],
  campusPlan: ['campusPlan'],
  registrations: ['registrations'],
  certificates: ['certificates'],
  attendees: ['attendees'],
  attendeeRosters: ['attendeeRosters'],
  checkinConflicts: ['checkinConflicts'],
  channels: ['channels'],
  messages: ['messages'],
  messageReports: ['messageReports'],
  notifications: ['notifications'],
  notificationPreferences: ['notificationPreferences'],
  users: ['users'],
  auditLog: ['auditLog'],
  deletionRequests: ['deletionRequests'],
  images: ['images'],
} as const;
