english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: US dollars are accepted, but the Cayman dollar is worth more.
tipping:
  restaurants: Most restaurants add 15% or more for service.
  taxis: Add 10 to 15% to a taxi fare.
  hotels: Give a porter one or two US dollars a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: Hospitals are very good and costly.
  pharmacies: Grand Cayman has many pharmacies.
customs:
  greeting: Say good morning before asking anything.
  dining: Sunday brunch needs booking.
  dress: Cover swimwear away from the beach.
  shopHours: Most shops shut on Sundays.
  alcohol: The drinking age is 18.
  manners:
    - A stray bullet or cannabis product in your luggage leads to arrest.
safety:
  overview: The islands have little crime.
  night: Seven Mile Beach is safe in the evening.
  tips:
    - Hurricane season runs from June to November.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/cayman-islands", asOf: 2026-08 }
transport:
  taxis: There is no Uber, so confirm the fare first.
  driving: Traffic keeps to the left. Roundabouts are frequent.
