english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: British pounds are accepted, but Jersey notes are refused in the UK.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: Round a taxi fare up.
  hotels: Give a porter a pound a bag.
emergency: { police: "999", ambulance: "999", fire: "999", note: 112 also works. }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: Jersey is outside the NHS, and family doctors charge.
  pharmacies: Most pharmacies are in St Helier.
customs:
  greeting: Say hello as you would in Britain.
  dining: Book dinner, since kitchens close early.
  dress: Dress is casual.
  shopHours: Many shops shut on Sundays.
  alcohol: The drinking age is 18.
  manners:
    - Jersey governs itself and is not part of the UK.
safety:
  overview: Jersey has very little crime.
  night: St Helier is safe late, and country lanes are unlit.
  tips:
    - Tides are huge and fast, so check them before walking out.
advisory:
  score: 2
  reason: This is the level given for the United Kingdom, since there is no separate one.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/united-kingdom", asOf: 2026-08 }
transport:
  taxis: Use a rank or book ahead.
  driving: Traffic keeps to the left. The top speed is 40 mph.
