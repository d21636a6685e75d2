language: swahili
english: English is common in tourism, and Swahili everywhere else.
weekend: [6, 7]
money:
  cards: Lodges take cards, often with a fee of up to 5%.
  cash: Carry shillings, and recent US dollar notes for tips.
tipping:
  restaurants: Leave 5 to 10% in tourist restaurants.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter a dollar a bag, and a safari guide about US$20 a day from the group.
emergency: { police: "112", ambulance: "114", fire: "115" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Malaria occurs below 1,800 metres, including Zanzibar, so take tablets. Hepatitis A and typhoid vaccines are usually advised. You need a yellow fever certificate if you come from a country where it occurs.
  care: Care is limited, so insure for evacuation. Zanzibar also requires its own state insurance.
  pharmacies: A pharmacy is a duka la dawa. Bring all the medicine that you will need.
customs:
  greeting: Greetings are long. Say shikamoo to elders.
  dining: Eat and pass food with your right hand.
  dress: Cover shoulders and knees in Zanzibar's towns and villages. Camouflage clothing is illegal.
  shopHours: Shops close at about 6 pm, and many in Zanzibar pause for Friday prayers.
  alcohol: The drinking age is 18. Be discreet in Zanzibar.
  manners:
    - Plastic carrier bags are banned.
    - Same-sex relations are illegal, and the penalties are severe.
    - In Zanzibar, do not eat in public by day during Ramadan.
safety:
  overview: Parks are generally safe, but muggings occur in cities and the Mozambican border is unsafe.
  night: Do not walk on beaches or city streets after dark.
  tips:
    - Never take a taxi offered by a friendly stranger.
    - Allow at least seven days for Kilimanjaro.
advisory:
  score: 2
  reason: The main concerns are crime and political unrest.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/tanzania", asOf: 2026-08 }
transport:
  taxis: Use Bolt in Dar es Salaam, or a hotel taxi.
  driving: Traffic keeps to the left. Do not drive between towns after dark.
  trains: A fast train links Dar es Salaam and Dodoma.
