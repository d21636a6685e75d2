export const MAX_NIGHTS = 30;
export const MAX_NIGHTS_TO_PICK = 21;
export const MAX_ADULTS = 12;
export const MAX_CHILDREN = 8;
export const MAX_CHILD_AGE = 17;
export const MAX_STOPS = 12;
export const MAX_PICKS = 200;
export const MAX_OWN_SIGHTS = 40;
