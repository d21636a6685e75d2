language: uzbek
english: English is growing in tourist towns, and Russian is widely understood.
weekend: [6, 7]
money:
  cards: Cards work in hotels and larger restaurants.
  cash: Carry som for bazaars and taxis. Only clean US dollar notes are changed.
tipping:
  restaurants: Restaurants add 10 to 20%, and nothing more is needed.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "102", ambulance: "103", fire: "101" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: No vaccinations are required. Hepatitis A and typhoid vaccines are usually advised.
  care: Private clinics in Tashkent are adequate. Take insurance that covers a medical flight out.
  pharmacies: A pharmacy is a dorixona.
  medicines: Codeine, tramadol and sleeping pills are tightly controlled, so declare them with a prescription.
customs:
  greeting: Say assalomu alaykum with your hand on your heart.
  dining: Plov is a lunch dish. Tear bread by hand, and never lay it upside down.
  dress: Cover shoulders and knees at mosques and tombs.
  shopHours: Shops open daily, and bazaars start early.
  alcohol: Alcohol is sold in licensed shops and most restaurants.
  manners:
    - Bringing in a drone is a crime.
    - Sex between men is illegal.
    - Keep the registration slip from each hotel.
safety:
  overview: Uzbekistan has little street crime, and tourist police patrol the sights.
  night: The tourist cities are safe in the evening, but watch for open gutters.
  tips:
    - July and August often pass 40°C.
    - Keep away from the Afghan border.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/uzbekistan", asOf: 2026-08 }
transport:
  taxis: Yandex Go is very cheap in the cities.
  driving: Traffic keeps to the right. Petrol can be scarce in the countryside.
  trains: Afrosiyob fast trains to Samarkand and Bukhara sell out weeks ahead.
