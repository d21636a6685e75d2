english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Cards work in most places.
  cash: The US dollar is the currency. Take cash to small islands.
tipping:
  restaurants: Leave 15% unless service is on the bill.
  taxis: Add about 10% to a taxi fare.
  hotels: Give a porter one or two US dollars a bag.
emergency: { police: "911", ambulance: "911", fire: "911", note: 999 also works. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: No vaccinations are required. Dengue occurs, so use insect repellent by day.
  care: Tortola has the one hospital. Take insurance that covers a medical flight out.
  pharmacies: Most pharmacies are in Road Town.
customs:
  greeting: Say good morning before asking anything.
  dining: Small island restaurants want dinner orders by afternoon.
  dress: Cover swimwear away from the beach.
  shopHours: Most shops shut on Sundays.
  alcohol: The drinking age is 18.
  manners:
    - Never anchor on coral.
safety:
  overview: The islands have little crime.
  night: Do not take a dinghy out unlit at night.
  tips:
    - Hurricane season runs from June to November.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/british-virgin-islands", asOf: 2026-08 }
transport:
  taxis: Fares are fixed, so confirm first.
  driving: Traffic keeps to the left. Roads are very steep.
