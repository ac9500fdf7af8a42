/** Undoes what copying from a link or another app adds: escaped signs, wide forms, unseen marks. */
export function withoutPasteArtifacts(text: string): string {
  return text
    .replace(/%(2[\dA-F]|40)/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '');
}
