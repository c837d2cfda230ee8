const line = 'ﷺ'.repeat(200);

/** As much as a card holds of the sign that takes longest to set. */
export const heaviestLostCard = {
  name: line.slice(100),
  leaderName: line,
  makkahHotel: line,
  madinahHotel: line,
  jeddahHotel: line,
  organiser: line,
  medicalNotes: line,
};
