english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: British pounds are accepted, but Guernsey notes are refused in the UK.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: Round a taxi fare up.
  hotels: Give a porter a pound a bag.
emergency: { police: "999", ambulance: "999", fire: "999", note: 112 also works. }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: Guernsey is outside the NHS, and even emergency care is charged for.
  pharmacies: Most pharmacies are in St Peter Port.
customs:
  greeting: Say hello as you would in Britain.
  dining: Book dinner, since kitchens close early.
  dress: Dress is casual.
  shopHours: Many shops shut on Sundays.
  alcohol: The drinking age is 18.
  manners:
    - Pay into the honesty box at roadside stalls.
safety:
  overview: Guernsey has very little crime.
  night: The island is safe late, but lanes are unlit.
  tips:
    - Check the tide before crossing to Lihou.
advisory:
  score: 2
  reason: This is the level given for the United Kingdom, since there is no separate one.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/united-kingdom", asOf: 2026-08 }
transport:
  taxis: Taxis are few, so book ahead.
  driving: Traffic keeps to the left. The top speed is 35 mph.
