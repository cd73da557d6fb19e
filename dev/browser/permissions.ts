/** The preview denies each permission that its address names, as in `&deny=camera&deny=notifications`. */
export function isPermissionDenied(permission: 'camera' | 'notifications'): boolean {
  return new URLSearchParams(location.search).getAll('deny').includes(permission);
}
