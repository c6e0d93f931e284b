import {
  UNREADABLE_IN_CHINESE,
  UNREADABLE_IN_ENGLISH,
  UNREADABLE_TEXT,
  UNREADABLE_TEXT_IN_CHINESE,
} from './reasons';

const slots = (text) => text.split('#').length - 1;

test.each(Object.entries(UNREADABLE_TEXT))(
  '%s is short, and quotes the same in both languages',
  (reason, text) => {
    expect(text.length).toBeLessThanOrEqual(70);
    expect(slots(UNREADABLE_TEXT_IN_CHINESE[reason])).toBe(slots(text));
    expect(UNREADABLE_IN_ENGLISH[reason] + UNREADABLE_IN_CHINESE[reason]).not.toMatch(/[#\d]/);
  },
);
