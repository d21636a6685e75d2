english: English is spoken in tourism, and Danish more widely.
weekend: [6, 7]
money:
  cards: Cards work in towns.
  cash: Carry Danish kroner for small settlements.
tipping:
  restaurants: Tipping is not the custom in restaurants.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Rabies occurs in foxes and dogs.
  care: The main hospital is in Nuuk. Take insurance that covers a medical flight out.
  pharmacies: Medicines come from hospitals and clinics. Bring all the medicine that you will need.
customs:
  greeting: Say aluu with a smile.
  dining: At a kaffemik, an open house, stay only a short while.
  dress: Bring polar layers, and a head net in summer.
  shopHours: Shops close early at weekends.
  alcohol: The drinking age is 18. Hours of sale are short.
  manners:
    - Never pet sled dogs.
safety:
  overview: Crime is low, and cold and remoteness are the risks.
  night: Towns are safe at night.
  tips:
    - Stay off beaches near glaciers, where falling ice makes waves.
    - Leave spare days for flight delays.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/greenland", asOf: 2026-08 }
transport:
  taxis: Larger towns have taxis.
  driving: Traffic keeps to the right. No roads link the towns.
