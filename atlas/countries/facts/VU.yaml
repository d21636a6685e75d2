english: English and French are spoken alongside Bislama.
weekend: [6, 7]
money:
  cards: Cards work in Port Vila and Luganville.
  cash: Take vatu to the other islands.
tipping:
  restaurants: Tipping is not the custom in restaurants.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "111", ambulance: "112", fire: "113" }
health:
  isTapWaterSafe: false
  water: Drink bottled or boiled water outside Port Vila.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Malaria occurs on some islands, and dengue on all.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are in the two main towns.
customs:
  greeting: Smile and say halo.
  dining: Drink kava in one go, and keep your voice low.
  dress: Cover your thighs in villages.
  shopHours: Shops close on Saturday afternoon and Sunday.
  alcohol: Shops sell no alcohol from Saturday noon until Monday.
  manners:
    - People do not bargain.
    - Landowners charge small fees for beaches.
safety:
  overview: Crime is low, and earthquakes, volcanoes and storms are the risks.
  night: Do not walk alone after dark.
  tips:
    - Cyclone season runs from November to April.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/vanuatu", asOf: 2026-08 }
transport:
  taxis: Minibuses with a B on the plate take you anywhere in town.
  driving: Traffic keeps to the right. Most roads are unpaved.
