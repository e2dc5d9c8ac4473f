/**
 * What to add to this device's clock to get the server's. The server read its clock between the
 * request and the reply, so this is the least correction that fits: none for a clock that is right.
 */
export function clockOffset(sentAt: number, serverTime: number, receivedAt: number): number {
  return serverTime - Math.min(Math.max(serverTime, sentAt), receivedAt);
}
