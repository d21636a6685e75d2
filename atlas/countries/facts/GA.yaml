language: french
english: Little English is spoken.
weekend: [6, 7]
money:
  cards: Cards work in Libreville's larger hotels.
  cash: Carry CFA francs in small notes, and euros to change.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "1730", ambulance: "1300", fire: "18" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: You need a yellow fever certificate to enter. Malaria occurs across the country, so take tablets.
  care: Private clinics in Libreville are adequate. Take insurance that covers a medical flight out.
  pharmacies: City pharmacies are well stocked.
customs:
  greeting: Shake hands and say bonjour.
  dining: Avoid bushmeat.
  dress: People dress neatly.
  shopHours: Shops close for lunch and on Sundays.
  alcohol: Beer is sold everywhere.
  manners:
    - Do not photograph soldiers, police, airports or government buildings.
safety:
  overview: Gabon is fairly calm, with robbery in the cities.
  night: Stay off beaches after dark.
  tips:
    - Keep far from forest elephants.
advisory:
  score: 2
  reason: The main concern is crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/gabon", asOf: 2026-08 }
transport:
  taxis: Taxis are shared unless you ask for a course.
  driving: Traffic keeps to the right. Checkpoints are frequent.
