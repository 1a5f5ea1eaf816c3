export const LINK_DAYS = 30;
export const LINK_TERMS = `The link is yours alone and works for ${LINK_DAYS} days.`;
