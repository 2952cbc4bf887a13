export const MONDAY = 0b000_0001;
export const WEDNESDAY = 0b000_0100;
export const MONDAY_TO_FRIDAY = 0b001_1111;
