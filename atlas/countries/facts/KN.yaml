english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Cards work widely.
  cash: US dollars are accepted, with change in East Caribbean dollars.
tipping:
  restaurants: Restaurants often add 10 to 15% for service. Leave that much if they do not.
  taxis: Add about 10% to a taxi fare.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Tap water is treated, but most visitors drink bottled.
  vaccines: You need a yellow fever certificate if you come from a country where it occurs. Dengue occurs, so use insect repellent by day.
  care: Each island has a small hospital. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are in Basseterre and Charlestown.
customs:
  greeting: Say good morning before asking anything.
  dining: Book ahead for dinner at plantation inns.
  dress: Cover swimwear away from the beach. Camouflage clothing is illegal.
  shopHours: Most shops shut on Sundays.
  alcohol: The drinking age is 18.
  manners:
    - Swearing in public is an offence.
safety:
  overview: Crime rarely touches visitors.
  night: Take a taxi after dark in Basseterre.
  tips:
    - Hurricane season runs from June to November.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/saint-kitts-and-nevis", asOf: 2026-08 }
transport:
  taxis: Fares are fixed, so confirm which dollar is meant.
  driving: Traffic keeps to the left. You need a local permit.
