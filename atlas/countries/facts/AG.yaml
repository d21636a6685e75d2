english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Cards work widely.
  cash: US dollars are accepted, with change in East Caribbean dollars.
tipping:
  restaurants: Restaurants often add 10 to 15% for service. Leave that much if they do not.
  taxis: Add about 10% to a taxi fare.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "911", ambulance: "911", fire: "911", note: 999 also works. }
health:
  isTapWaterSafe: false
  water: Tap water is desalinated, but most visitors drink bottled.
  vaccines: You need a yellow fever certificate if you come from a country where it occurs. Dengue occurs, so use insect repellent by day.
  care: Antigua has one main hospital. Take insurance that covers a medical flight out.
  pharmacies: Most pharmacies are in St John's.
customs:
  greeting: Say good morning before asking anything.
  dining: Many restaurants close in September.
  dress: Cover swimwear away from the beach. Camouflage clothing is illegal.
  shopHours: Most shops shut on Sundays.
  alcohol: Rum punch is stronger than it tastes.
  manners:
    - All beaches are public.
safety:
  overview: Most visits are trouble-free.
  night: Avoid empty beaches and St John's back streets at night.
  tips:
    - Hurricane season runs from June to November.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/antigua-and-barbuda", asOf: 2026-08 }
transport:
  taxis: Fares are fixed, so confirm which dollar is meant.
  driving: Traffic keeps to the left. Hire firms sell the local permit.
