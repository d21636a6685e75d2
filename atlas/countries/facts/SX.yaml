english: English is the everyday language.
weekend: [6, 7]
money:
  cards: Cards work widely.
  cash: US dollars are used everywhere.
tipping:
  restaurants: Leave 15% unless service is on the bill.
  taxis: Add about 10% to a taxi fare.
  hotels: Give a porter one or two US dollars a bag.
emergency: { police: "911", ambulance: "912", fire: "919" }
health:
  isTapWaterSafe: true
  water: Tap water is desalinated and safe.
  vaccines: You need a yellow fever certificate if you come from a country where it occurs. Dengue occurs, so use insect repellent by day.
  care: There is one hospital. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are in Philipsburg and Simpson Bay.
customs:
  greeting: Say good morning before asking anything.
  dining: Roadside grills, called lolos, are the best value.
  dress: Cover swimwear away from the beach.
  shopHours: Shop hours follow the cruise ships.
  alcohol: The drinking age is 18.
  manners:
    - Your phone may switch networks on the French side.
safety:
  overview: Most visits are trouble-free, but cars are broken into.
  night: Avoid empty areas after dark.
  tips:
    - Jet blast at Maho Beach has killed, so keep off the fence.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/sint-maarten", asOf: 2026-08 }
transport:
  taxis: Taxi fares are fixed by zone.
  driving: Traffic keeps to the right. Bridge openings cause long jams.
