english: English is widely spoken on Bonaire, and is the main language of Saba and Statia.
weekend: [6, 7]
money:
  cards: Cards work widely.
  cash: The US dollar is the currency.
tipping:
  restaurants: Restaurants often add 10 to 15% for service. Leave that much if they do not.
  taxis: Add about 10% to a taxi fare.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: true
  water: Tap water is safe on Bonaire, but drink bottled on Saba and Statia.
  vaccines: You need a yellow fever certificate if you come from a country where it occurs. Dengue occurs, so use insect repellent by day.
  care: Bonaire has a hospital and a recompression chamber. Take insurance that covers a medical flight out.
  pharmacies: A pharmacy is a botika.
customs:
  greeting: Say bon dia on Bonaire.
  dining: Restaurants are small, so book.
  dress: Cover swimwear away from the beach.
  shopHours: Most shops shut on Sundays.
  alcohol: The drinking age is 18.
  manners:
    - Pay the nature fee before entering Bonaire's sea.
safety:
  overview: Crime is low, apart from theft from cars.
  night: Towns are quiet at night.
  tips:
    - Leave nothing in a car at dive sites.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/bonaire", asOf: 2026-08 }
transport:
  taxis: Taxis are few, so book.
  driving: Traffic keeps to the right. Donkeys and goats stray on the roads.
