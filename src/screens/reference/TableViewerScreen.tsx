export function TableViewerScreen(): null {
  return null;
}
