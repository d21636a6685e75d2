language: french
english: Malagasy and French are spoken, and little English.
weekend: [6, 7]
money:
  cards: Only larger hotels take cards, and Visa most often.
  cash: Draw ariary in cities, and carry small notes.
tipping:
  restaurants: Leave 5 to 10% in restaurants.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about 2,000 ariary a bag. Park guides and drivers expect more.
emergency: { police: "117", ambulance: "124", fire: "118" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Malaria occurs in most areas, so take tablets. Hepatitis A and typhoid vaccines are usually advised. You need a yellow fever certificate if you come from a country where it occurs.
  care: Care is very basic, and serious cases go to Réunion. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are in towns only. Bring all the medicine that you will need.
customs:
  greeting: Say salama, greeting elders first.
  dining: Rice comes with every meal, and the eldest starts.
  dress: Dress is casual, and highland nights are cold.
  shopHours: Shops close for a long lunch and on Sundays.
  alcohol: The drinking age is 18. Avoid home-distilled rum.
  manners:
    - Ask about local taboos, called fady.
    - Never point at a tomb.
safety:
  overview: Parks are generally safe, but robbery occurs in cities and on remote roads.
  night: Do not walk in Antananarivo after dark.
  tips:
    - Stay away from demonstrations.
    - Cyclone season runs from November to April.
advisory:
  score: 2
  reason: The main concerns are crime and political instability.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/madagascar", asOf: 2026-08 }
transport:
  taxis: Taxis have no meters. Agree the fare before you get in.
  driving: Traffic keeps to the right. Roads are very slow, so hire a driver and travel by day.
