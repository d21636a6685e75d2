english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Cards work widely.
  cash: US dollars are accepted at two Barbados dollars to one, so ask which a price is in.
tipping:
  restaurants: Restaurants often add 10 to 15% for service. Leave that much if they do not.
  taxis: Add about 10% to a taxi fare.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "211", ambulance: "511", fire: "311" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: You need a yellow fever certificate if you come from a country where it occurs. Dengue occurs, so use insect repellent by day.
  care: Care is among the best in the Caribbean. Expect to pay first and claim on your insurance.
  pharmacies: Pharmacies are plentiful on the south and west coasts.
customs:
  greeting: Say good morning on entering a shop or bus.
  dining: Friday night is the fish fry at Oistins.
  dress: Cover swimwear in town. Camouflage clothing is illegal, even for children.
  shopHours: Many shops close on Saturday afternoon and Sunday.
  alcohol: The drinking age is 18.
  manners:
    - All beaches are public, and topless bathing is illegal.
safety:
  overview: Barbados is generally safe, though robberies occur.
  night: Avoid empty beaches and side streets at night.
  tips:
    - Do not swim on the east coast, where currents are strong.
    - Do not touch or shelter under manchineel trees, often marked in red.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/barbados", asOf: 2026-08 }
transport:
  taxis: Taxis have Z plates and no meters. Agree the fare before you get in.
  driving: Traffic keeps to the left. Hire firms arrange any visitor permit.
