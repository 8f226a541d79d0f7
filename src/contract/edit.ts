/**
 * A replacement of the text that ends at the cursor. iOS gives no absolute offsets, so an edit is
 * anchored by suffix: it applies only where the text really ends with `remove`.
 */
export interface Edit {
  readonly remove: string;
  readonly insert: string;
}
