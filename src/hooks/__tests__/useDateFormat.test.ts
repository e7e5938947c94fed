import { renderHook } from "@testing-library/react-native";

import { createProviders } from "@test/createProviders";

import { useDateFormat } from "../useDateFormat";

it.each([
  ["en", "formatDate", "2027-02-10", "10 February"],
  ["en", "formatDate", "2026-12-31", "31 December 2026"],
  ["tr", "formatDate", "2027-02-10", "10 Şubat"],
  ["en", "formatRelativeDate", "2027-02-10T23:50", "today"],
  ["en", "formatRelativeDate", "2027-02-09T23:50", "yesterday"],
  ["en", "formatRelativeDate", "2027-02-07T23:50", "3 days ago"],
  ["en", "formatRelativeDate", "2027-06-10", "in 4 months"],
  ["tr", "formatRelativeDate", "2027-02-07", "3 gün önce"],
  ["tr", "formatWeekday", "2027-02-10", "Çarşamba"],
  ["en", "formatTime", "2027-02-10T18:30", "18:30"],
])(
  "in %s, %s(%s) is %s just after midnight on 2027-02-10",
  async (language, method, date, expected) => {
    jest.setSystemTime(new Date(2027, 1, 10, 0, 10));

    const { result } = renderHook(useDateFormat, { wrapper: await createProviders({ language }) });

    expect(result.current[method](date)).toBe(expected);
  },
);
