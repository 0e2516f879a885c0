import { calculateChartPoints } from "./chartPoints";

const FRAME = { width: 120, height: 120, padding: 10 };
const SERIES = [
  { date: "2027-01-01", matchPercent: 50 },
  { date: "2027-01-02", matchPercent: 75 },
  { date: "2027-01-05", matchPercent: 100 },
];

it("spaces the points by date", () => {
  expect(calculateChartPoints(SERIES, FRAME).map(({ x }) => x)).toEqual([10, 35, 110]);
});

it("scales the height from 0 to 100% whatever the range of the data", () => {
  expect(calculateChartPoints(SERIES, FRAME).map(({ y }) => y)).toEqual([60, 35, 10]);
});

it("puts a single point at the right edge", () => {
  expect(calculateChartPoints([SERIES[0]], FRAME)).toMatchObject([{ x: 110 }]);
});
