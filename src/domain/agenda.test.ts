import { buildDayTimeline } from './agenda';
import { findOverlaps } from './appointments';
import { getTimePart } from './dates';
import { buildTimeSlots } from './timeSlots';

const hours = { openingTime: '09:00', closingTime: '13:00' };

function buildAppointment(time, fields = {}) {
  return {
    id: time,
    start: `2027-01-12T${time}`,
    durationMin: 60,
    status: 'pending',
    pet: { name: 'Luna' },
    ...fields,
  };
}

function buildSchedule(appointments, now = '2027-01-11T08:00') {
  return { date: '2027-01-12', appointments, hours, now };
}

function describeTimeline(schedule) {
  return buildDayTimeline(schedule).map(({ kind, start }) => `${getTimePart(start)} ${kind}`);
}

describe('findOverlaps', () => {
  it('finds an intersecting appointment', () => {
    expect(findOverlaps(buildAppointment('10:30'), [buildAppointment('10:00')])).toHaveLength(1);
  });

  it('ignores an adjacent appointment', () => {
    expect(findOverlaps(buildAppointment('11:00'), [buildAppointment('10:00')])).toEqual([]);
  });

  it('ignores a cancelled appointment', () => {
    expect(
      findOverlaps(buildAppointment('10:00'), [buildAppointment('10:00', { status: 'cancelled' })]),
    ).toEqual([]);
  });

  it('finds an appointment that runs past midnight', () => {
    expect(
      findOverlaps({ start: '2027-01-13T00:15', durationMin: 30 }, [buildAppointment('23:30')]),
    ).toHaveLength(1);
  });
});

describe('buildDayTimeline', () => {
  it('puts free gaps around the appointments, within opening hours', () => {
    expect(describeTimeline(buildSchedule([buildAppointment('10:00')]))).toEqual([
      '09:00 gap',
      '10:00 appointment',
      '11:00 gap',
    ]);
  });

  it('starts a gap after the now line', () => {
    expect(
      describeTimeline(buildSchedule([buildAppointment('12:00')], '2027-01-12T10:24')),
    ).toEqual(['10:24 now', '10:30 gap', '12:00 appointment']);
  });

  it('offers no gap on a past day', () => {
    expect(
      describeTimeline(buildSchedule([buildAppointment('10:00')], '2027-01-13T08:00')),
    ).toEqual(['10:00 appointment']);
  });
});

describe('buildTimeSlots', () => {
  it('marks every slot that an appointment covers', () => {
    const busySlots = buildTimeSlots(buildSchedule([buildAppointment('10:15')])).filter(
      ({ busyPetName }) => busyPetName,
    );

    expect(busySlots.map(({ time }) => time)).toEqual(['10:00', '10:30', '11:00']);
  });

  it('leaves out the slots of today that have ended', () => {
    expect(buildTimeSlots(buildSchedule([], '2027-01-12T12:10')).map(({ time }) => time)).toEqual([
      '12:00',
      '12:30',
    ]);
  });
});
