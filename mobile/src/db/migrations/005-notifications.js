// pending_content is the notification as JSON until it is presented, and NULL afterwards.
export default `
CREATE TABLE notifications (
  id TEXT PRIMARY KEY,
  pending_content TEXT
);
`;
