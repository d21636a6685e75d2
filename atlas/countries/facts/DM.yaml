english: English is official, and many people also speak Kwéyòl.
weekend: [6, 7]
money:
  cards: Cards work in hotels and in Roseau.
  cash: Carry East Caribbean dollars for villages and buses.
tipping:
  restaurants: Restaurants usually add 10%.
  taxis: Add about 10% to a taxi fare.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "999", ambulance: "999", fire: "999" }
health:
  isTapWaterSafe: false
  water: Tap water is treated, but drink bottled after heavy rain.
  vaccines: The hepatitis A vaccine is usually advised. Dengue occurs, so use insect repellent by day. You need a yellow fever certificate if you come from a country where it occurs.
  care: The main hospital is in Roseau. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are in Roseau and Portsmouth.
customs:
  greeting: Say good morning before asking anything.
  dining: Lunch is the main meal.
  dress: Cover swimwear away from the beach. Camouflage clothing is illegal.
  shopHours: Most shops shut on Sundays.
  alcohol: Bush rum is very strong.
  manners:
    - Buy a site pass before visiting falls and trails.
safety:
  overview: Crime is low, and rivers and trails are the main risks.
  night: Mountain roads are unlit.
  tips:
    - Take a guide to the Boiling Lake.
    - Hurricane season runs from June to November.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/dominica", asOf: 2026-08 }
transport:
  taxis: Agree the fare before you get in.
  driving: Traffic keeps to the left. Roads are steep, and you need a local permit.
