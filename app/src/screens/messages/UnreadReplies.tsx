// TO BUILD
export function UnreadReplies() {
  return null;
}
