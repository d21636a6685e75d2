language: spanish
english: English is common in Panama City's hotels and in Bocas del Toro.
weekend: [6, 7]
money:
  cards: Cards work in cities.
  cash: Panama uses US dollar notes. Bring small ones, and take cash to the San Blas islands.
tipping:
  restaurants: Leave 10% unless it is on the bill.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: true
  water: Tap water is safe in Panama City, but drink bottled in Bocas del Toro, the Azuero and the islands.
  vaccines: The hepatitis A vaccine is usually advised. Dengue occurs, so use insect repellent by day. East of the canal, ask about yellow fever and malaria.
  care: Private hospitals in the capital are very good.
  pharmacies: Arrocha and Metro are the main pharmacy chains.
customs:
  greeting: Say buenas on entering.
  dining: A fonda serves a cheap set lunch.
  dress: The capital dresses smartly, and going shirtless in town can be fined.
  shopHours: Malls open daily, and much closes for Carnival.
  alcohol: The drinking age is 18.
  manners:
    - Carry your passport for police checks.
    - Ask before photographing Guna people.
safety:
  overview: Panama is fairly safe, but avoid the Darién Gap and the city of Colón.
  night: Casco Viejo is patrolled, but do not walk into neighbouring El Chorrillo.
  tips:
    - Protests can block the main highway.
    - Both coasts have rip currents.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/panama", asOf: 2026-08 }
transport:
  taxis: Taxis have no meters, so use Uber or agree the fare.
  driving: Traffic keeps to the right. City toll roads need a Panapass tag.
