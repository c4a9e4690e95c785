const TIGHT_MARGIN_S = 30 * 60;

export function getMarginTone(marginS) {
  if (marginS < 0) return 'danger';
  return marginS < TIGHT_MARGIN_S ? 'warning' : 'accent';
}
