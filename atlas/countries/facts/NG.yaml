english: English is official, and Pidgin is spoken everywhere.
weekend: [6, 7]
money:
  cards: Foreign cards often fail outside big hotels.
  cash: Bring US dollars to change, since cash machines give little.
tipping:
  restaurants: Leave about 10% unless service is on the bill.
  taxis: Round a taxi fare up.
  hotels: A small note is enough for a porter.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: You need a yellow fever certificate to enter. Malaria occurs across the country, so take tablets. Ask about meningitis and polio vaccines.
  care: Private hospitals in Lagos and Abuja want payment first. Take insurance that covers a medical flight out.
  pharmacies: Fake medicines are common, so use a chain such as HealthPlus or Medplus.
customs:
  greeting: Greet elders first, and use titles.
  dining: Eat and pass food with your right hand. Food is very peppery.
  dress: People dress smartly, and modestly in the north. Camouflage clothing is illegal.
  shopHours: Markets are quiet on Sundays in the south and Fridays in the north.
  alcohol: The drinking age is 18. Several northern states ban alcohol.
  manners:
    - Same-sex relations are illegal, and the penalties are severe.
    - Do not photograph soldiers, police, airports or government buildings.
safety:
  overview: Kidnapping and armed robbery are widespread, and the north and the Niger Delta are very dangerous.
  night: Do not travel after dark outside guarded districts.
  tips:
    - Arrange to be met at the airport.
    - Fly between cities.
advisory:
  score: 3
  reason: The main concerns are kidnapping, terrorism and violent crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/nigeria", asOf: 2026-08 }
transport:
  taxis: Use a trusted driver, or Uber or Bolt by day in Lagos.
  driving: Traffic keeps to the right. Checkpoints and long jams are common.
