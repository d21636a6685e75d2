language: portuguese
english: Little English is spoken.
weekend: [6, 7]
money:
  cards: Foreign cards work in top hotels and some cash machines.
  cash: Carry kwanzas, and spend them before you leave.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "113", ambulance: "112", fire: "115" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Malaria occurs across the country, so take tablets. Have the yellow fever vaccine, and carry the certificate.
  care: Private clinics in Luanda are adequate and costly. Take insurance that covers a medical flight out.
  pharmacies: Fake medicines are common, so bring your own.
customs:
  greeting: Shake hands, greeting elders first.
  dining: Lunch is the main meal.
  dress: People dress smartly in Luanda.
  shopHours: Many shops shut on Sundays.
  alcohol: The drinking age is 18.
  manners:
    - Do not photograph soldiers, police, airports or government buildings.
safety:
  overview: Armed robbery is common in Luanda, and Cabinda is unstable.
  night: Do not walk after dark.
  tips:
    - Landmines remain in the countryside.
advisory:
  score: 2
  reason: The main concern is crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/angola", asOf: 2026-08 }
transport:
  taxis: Use a hired driver or a ride app.
  driving: Traffic keeps to the right. Do not drive between towns after dark.
