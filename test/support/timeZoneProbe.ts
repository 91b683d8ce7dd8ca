import { createDateFormatter } from '@/domain/dateFormat';
import { shiftDate } from '@/domain/dateKey';
import { buildMonthGrid } from '@/domain/month';
import { deviceClock } from '@/services/clock';

const [time, date] = process.argv.slice(2);
Date.now = () => Date.parse(time);

process.stdout.write(
  JSON.stringify({
    today: deviceClock.getToday(),
    label: createDateFormatter('en-US').formatDate(date, 'long'),
    cellCount: new Set(buildMonthGrid(date.slice(0, 7), 0).flat().filter(Boolean)).size,
    previousDate: shiftDate(date, -1),
  }),
);
