language: french
english: French and Tahitian are spoken, and English in hotels.
weekend: [6, 7]
money:
  cards: Cards work on the main islands, but many guesthouses take only cash.
  cash: Draw Pacific francs before going to small atolls.
tipping:
  restaurants: Tipping is not the custom, though it is welcome.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "17", ambulance: "15", fire: "18", note: "112 also works, and sea rescue is 16." }
health:
  isTapWaterSafe: false
  water: Tap water is safe in Papeete and on Bora Bora. Elsewhere, drink bottled.
  vaccines: The hepatitis A vaccine is usually advised. Dengue occurs, so use insect repellent by day. There is no malaria.
  care: Tahiti has a good hospital, and European health cards do not apply. Take insurance that covers a medical flight out.
  pharmacies: Only the larger islands have a pharmacy.
customs:
  greeting: Say ia ora na.
  dining: Food trucks, called roulottes, serve the best-value dinners.
  dress: Dress is casual, but cover up for church.
  shopHours: Shops close for lunch and on Sunday afternoons.
  alcohol: The drinking age is 18. Shop sales are limited on Sundays and holidays.
  manners:
    - Take off your shoes in homes.
    - Do not climb on marae, the sacred stone platforms.
safety:
  overview: Crime is low, apart from petty theft.
  night: Avoid Papeete's back streets late.
  tips:
    - Wear reef shoes against stonefish and coral.
    - Currents are strong in lagoon passes.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/french-polynesia", asOf: 2026-08 }
transport:
  taxis: Taxis are costly and scarce, so book transfers.
  driving: Traffic keeps to the right. Watch for dogs and unlit bicycles.
