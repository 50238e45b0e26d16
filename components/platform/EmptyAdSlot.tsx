/** The release's AdSlot. No ad service ships, so it renders nothing and never reports a loaded ad. */
export function EmptyAdSlot(): null {
  return null;
}
