english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: British pounds are accepted, but Manx notes are refused in the UK.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: Round a taxi fare up.
  hotels: Give a porter a pound a bag.
emergency: { police: "999", ambulance: "999", fire: "999", note: 112 also works. }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: Emergency care is free for UK residents, but a medical flight home is not.
  pharmacies: Each town has a pharmacy.
customs:
  greeting: Say hello as you would in Britain.
  dining: Order at the bar in pubs.
  dress: Bring a waterproof.
  shopHours: Shops close at about 5.30 pm.
  alcohol: The drinking age is 18.
  manners:
    - The island governs itself and is not part of the UK.
safety:
  overview: The Isle of Man has very little crime.
  night: Douglas is safe late.
  tips:
    - Stepping onto a closed road during the TT races is a crime.
advisory:
  score: 2
  reason: This is the level given for the United Kingdom, since there is no separate one.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/united-kingdom", asOf: 2026-08 }
transport:
  taxis: Use a rank or book ahead.
  driving: Traffic keeps to the left. Some country roads have no speed limit.
