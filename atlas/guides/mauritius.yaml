name: Mauritius
aka: [Île Maurice, Maurice, Moris, Port Louis]
depth: full
country: MU
region: africa
timeZone: Indian/Mauritius
at: [-20.2800, 57.3670]
categories: [beach]
rhythm: beach
tagline: Lagoons, cane fields and sharp peaks
expect: >-
  A reef surrounds almost the whole island, so the beaches are calm, and all are public below the tide line.
  Inland are sugar estates, a remnant of native forest and towns where Indian, Creole, Chinese and French habits mix.
  The west coast is sheltered and handy for the sights, while the east is windy from June to September.
  Cyclones are possible from January to March. Port Louis jams at rush hour and largely shuts on Sundays.
highlights: [The lagoon under Le Morne, Giant water lilies at Pamplemousses, Dholl puri from a Port Louis stall, Tropicbirds over the Black River Gorges]
bestMonths: [4, 5, 6, 9, 10, 11, 12]
nights: [7, 12]
climate:
  highC: [31, 31, 31, 30, 28, 27, 26, 26, 27, 28, 29, 31]
  lowC: [23, 24, 23, 22, 20, 19, 18, 18, 18, 19, 21, 22]
  rainDays: [10, 11, 10, 8, 5, 4, 4, 4, 3, 3, 3, 7]
closingDays: Jan 1,Jan 2,Dec 25 off
transport:
  mode: car
  kmh: 28
  accessMinutes: 8
  advice: >-
    Hire a car and drive on the left, or agree a day rate with a taxi driver, as meters are not used.
    Buses reach nearly everywhere, slowly, and stop early in the evening. The Metro Express tram links only Port Louis and the plateau towns.
  links: [[Le Morne, Chamarel, car, 30], [Flic en Flac, Grand Bassin, car, 60], [Tamarin, Grand Bassin, car, 55]]
areas:
  - { name: Flic en Flac, at: [-20.2800, 57.3670], stay: true, about: "A west-coast town of flats and resorts, midway between the capital and the hills." }
  - { name: Tamarin, aka: [Black River, Rivière Noire], at: [-20.3300, 57.3750], stay: true, about: "A surfing and fishing village under Rempart mountain." }
  - { name: Le Morne, aka: [La Gaulette], at: [-20.4520, 57.3200], stay: true, about: "The south-western peninsula of luxury hotels and kitesurfers." }
  - { name: Chamarel, at: [-20.4280, 57.3900], about: "A Creole hill village among coffee and pineapple plots." }
  - { name: Grand Bassin, aka: [Plaine Champagne], at: [-20.4200, 57.4800], about: "The cool, wet plateau of forest and tea." }
  - { name: Port Louis, aka: [Moka], at: [-20.1620, 57.5020], about: "The hot, busy capital inside a ring of mountains." }
  - { name: Pamplemousses, at: [-20.1040, 57.5780], about: "Old sugar country on the motorway north." }
  - { name: Grand Baie, aka: [Trou aux Biches, Grand Bay], at: [-20.0130, 57.5800], stay: true, about: "The northern resort coast, with the most shops and nightlife." }
hubs:
  - { name: Sir Seewoosagur Ramgoolam Airport, aka: [Mauritius Airport, Plaisance], is: airport, code: MRU, at: [-20.4315, 57.6770], by: taxi, minutes: 65, how: "The airport is in the far south-east, so book a transfer or collect a hire car." }
dishes:
  - { name: dholl puri, for: snack, diets: [vegetarian, vegan], about: "Split-pea flatbreads sold in pairs with butter-bean curry and pickle." }
  - { name: rougaille, for: meal, about: "A Creole sauce of tomato, thyme and ginger with sausage or salt fish." }
  - { name: boulettes, for: meal, about: "Steamed dumplings of fish or chayote in clear broth." }
  - { name: vindaye, for: meal, about: "Fried fish or octopus pickled with mustard seed and turmeric." }
  - { name: gâteaux piments, for: snack, diets: [vegetarian, vegan], about: "Crunchy split-pea and chilli fritters, often stuffed into bread." }
  - { name: alouda, for: drink, diets: [vegetarian], about: "Cold sweet milk with basil seeds and agar jelly." }
sights:
  - { name: Le Morne Beach, is: beach, area: Le Morne, at: [-20.4525, 57.3125], fame: 5, minutes: 180, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A clear lagoon under a basalt monolith", about: "White sand and casuarinas on the sheltered side of the peninsula.", tip: "Wear water shoes against coral and urchins." }
  - { name: Seven Coloured Earths, aka: [Chamarel Seven Coloured Earth Geopark, Terres des Sept Couleurs], is: nature, area: Chamarel, at: [-20.4402, 57.3733], fame: 5, minutes: 80, tags: [nature, views], setting: outdoor, price: 2, hours: "08:30-17:00", kids: great, everyDay: true,
      why: "Striped dunes and a 100 m waterfall", about: "A small patch of red and violet clay, on one ticket with Chamarel falls and a tortoise pen." }
  - { name: Pamplemousses Botanical Garden, aka: [Sir Seewoosagur Ramgoolam Botanical Garden], is: garden, area: Pamplemousses, at: [-20.1048, 57.5795], fame: 5, minutes: 110, tags: [nature, history], setting: outdoor, price: 1, hours: "08:30-17:00",
      why: "A long pond of giant water lilies", about: "Begun by the French in 1770 to grow smuggled spices, and now known for its palms." }
  - { name: Flic en Flac Beach, is: beach, area: Flic en Flac, at: [-20.2830, 57.3635], fame: 4, minutes: 150, tags: [beach, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Food vans and sunsets over the reef", about: "A long shaded shore where families picnic and play séga drums at weekends." }
  - { name: Black River Gorges viewpoint, is: viewpoint, area: Grand Bassin, at: [-20.4265, 57.4300], fame: 4, minutes: 35, tags: [views, nature], setting: outdoor, price: 0, hours: "07:00-17:00", daylight: true,
      why: "The last great sweep of native forest", about: "A roadside lookout down a green canyon to the sea, with fruit bats gliding below." }
  - { name: Ganga Talao, aka: [Grand Bassin], is: temple, area: Grand Bassin, at: [-20.4180, 57.4920], fame: 4, minutes: 60, tags: [religion, local-life], setting: mixed, price: 0, hours: "06:00-18:00",
      why: "A crater lake sacred to Hindus", about: "Shrines line the water beyond 33 m statues of Shiva and Durga.", tip: "Pilgrims fill the roads for a week before Maha Shivaratri, in February or March." }
  - { name: Port Louis Central Market, aka: [Bazar Central], is: market, area: Port Louis, at: [-20.1605, 57.5022], fame: 4, minutes: 60, tags: [food, local-life, shopping], setting: indoor, price: 0, hours: "Mo-Sa 06:00-17:00; Su 06:00-11:30", best: morning,
      why: "Chillies, herbal cures and alouda", about: "Victorian iron gates open on to stacked vegetables, a food court and a floor of baskets." }
  - { name: Le Morne Brabant hike, is: hike, area: Le Morne, at: [-20.4590, 57.3380], fame: 4, minutes: 210, tags: [views, history, adventure], setting: outdoor, price: 0, hours: "07:00-14:30", best: morning, effort: hard, kids: dull,
      why: "The mountain refuge of escaped slaves", about: "A broad track reaches the first viewpoints; the steep scramble above calls for a guide and dry rock." }
  - { name: Casela Nature Parks, is: zoo, area: Flic en Flac, at: [-20.2905, 57.4040], fame: 4, minutes: 210, tags: [animals, adventure], setting: outdoor, price: 3, hours: "09:00-17:00", kids: great,
      why: "A safari bus, aviaries and zip lines", about: "A big hillside park of African animals where most rides cost extra." }
  - { name: Trou aux Biches Beach, is: beach, area: Grand Baie, at: [-20.0350, 57.5445], fame: 4, minutes: 160, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Easy snorkelling off a palm shore", about: "One of the stillest lagoons on the island, even in the winter wind." }
  - { name: Aapravasi Ghat, is: museum, area: Port Louis, at: [-20.1585, 57.5030], fame: 3, minutes: 60, tags: [history], setting: mixed, price: 0, hours: "Mo-Fr 09:00-16:00; Sa 09:00-12:00",
      why: "Where indentured labourers landed", about: "Nearly half a million people, the ancestors of most Mauritians, passed through this depot." }
  - { name: Blue Penny Museum, is: museum, area: Port Louis, at: [-20.1610, 57.4975], fame: 3, minutes: 60, tags: [history, art], setting: indoor, price: 1, hours: "Mo-Sa 10:00-16:30", kids: dull,
      why: "Two of the world's rarest stamps", about: "Old charts, engravings and a marble Paul and Virginie lead up to the 1847 issues.", tip: "The originals are lit for only ten minutes each hour." }
  - { name: L'Aventure du Sucre, is: museum, area: Pamplemousses, at: [-20.0985, 57.5745], fame: 3, minutes: 100, tags: [history, food], setting: indoor, price: 2, hours: "Mo-Sa 10:00-16:00", kids: great,
      why: "The island's story inside a sugar mill", about: "A route among the crushers and vats of Beau Plan, ending with sugars and rums to taste." }
  - { name: Cap Malheureux church, aka: [Notre-Dame Auxiliatrice], is: church, area: Grand Baie, at: [-19.9866, 57.6222], fame: 3, minutes: 30, tags: [views, religion], setting: outdoor, price: 0, hours: "08:00-18:00",
      why: "A red roof against a blue channel", about: "A fishermen's chapel looking out to the wedge of Coin de Mire island." }
  - { name: Eureka, aka: [Maison Eureka], is: museum, area: Port Louis, at: [-20.2180, 57.4975], fame: 3, minutes: 80, tags: [history, architecture], setting: mixed, price: 2, hours: "Mo-Sa 09:00-17:00",
      why: "A planter's house with 109 doors", about: "A timber mansion of the 1830s at Moka, with a path to waterfalls in the ravine behind." }
  - { name: Rhumerie de Chamarel, is: activity, area: Chamarel, at: [-20.4275, 57.3965], fame: 3, minutes: 60, tags: [food], setting: mixed, price: 2, hours: "Mo-Sa 09:30-16:30", kids: dull,
      why: "Rum from the cane outside the door", about: "A short tour of copper stills and a generous tasting; the mill runs from July to December." }
  - { name: Ebony Forest, is: nature, area: Chamarel, at: [-20.4360, 57.3715], fame: 2, minutes: 120, tags: [nature, animals, views], setting: outdoor, price: 2, hours: "09:00-17:00", effort: moderate,
      why: "The woodland that the dodo knew", about: "Raised walkways cross a replanted reserve, reached through the coloured earths' gate." }
  - { name: Fort Adelaide, aka: [La Citadelle], is: viewpoint, area: Port Louis, at: [-20.1637, 57.5102], fame: 2, minutes: 30, tags: [views, history], setting: outdoor, price: 1, hours: "Mo-Fr 08:30-16:00", effort: moderate,
      why: "Harbour on one side, racecourse behind", about: "A black basalt fort that the British finished in 1840 and never needed." }
  - { name: Château de Labourdonnais, is: palace, area: Pamplemousses, at: [-20.0735, 57.6175], fame: 3, minutes: 90, tags: [architecture, history], setting: mixed, price: 2, hours: "09:00-17:00",
      why: "A colonnaded mansion among orchards", about: "A restored sugar family's house of the 1850s, with hand-printed wallpaper and old mango trees." }
  - { name: Tamarin Bay, is: beach, area: Tamarin, at: [-20.3260, 57.3765], fame: 2, minutes: 80, tags: [beach, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Surfers at a river mouth", about: "A gap in the reef lets waves in, and villagers gather on the sand at dusk." }
  - { name: Caudan Waterfront, is: shop, area: Port Louis, at: [-20.1608, 57.4985], fame: 3, minutes: 60, tags: [shopping, views], setting: mixed, price: 0, hours: "09:30-22:00",
      why: "Crafts under a roof of umbrellas", about: "Converted docks with a handicraft hall, an arts centre and quayside cafés." }
  - { name: Flic en Flac seafront by night, is: quarter, area: Flic en Flac, at: [-20.2785, 57.3665], fame: 2, minutes: 50, tags: [local-life, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Ice cream and music on the coast road", about: "Snack stands and bars face the beach, and are liveliest on Friday and Saturday." }
  - { name: Banana Beach Club, is: nightlife, area: Grand Baie, at: [-20.0095, 57.5845], fame: 2, minutes: 90, tags: [nightlife, music], setting: mixed, price: 1, hours: "Tu-Sa 19:00-01:00", best: evening, kids: "no",
      why: "Live bands and rum round a tree", about: "An open-sided bar that has anchored Grand Baie's nights since the 1990s." }
eateries:
  - { name: Creole Shack, area: Flic en Flac, at: [-20.2765, 57.3725], cuisine: [creole], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-15:00,18:00-21:00", book: advised, why: "Home curries from iron pots" }
  - { name: Domaine Anna, area: Flic en Flac, at: [-20.2720, 57.3930], cuisine: [chinese, seafood], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 11:30-14:30,18:30-22:00", book: advised, why: "Pavilions on a pond in the cane" }
  - { name: Zub Express, area: Flic en Flac, at: [-20.2860, 57.3650], cuisine: [indian, chinese], price: 2, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "11:00-21:30; Fr 15:00-21:30", kids: great, why: "Biryani and noodles on the coast road" }
  - { name: Ah-Youn, area: Flic en Flac, at: [-20.2775, 57.3680], cuisine: [chinese, mauritian], price: 1, serves: [lunch, dinner], hours: "Tu-Su 11:30-14:30,18:00-21:30", why: "Upside-down bowls and sizzling plates" }
  - { name: Le Chamarel, area: Chamarel, at: [-20.4225, 57.3835], cuisine: [creole], price: 3, serves: [lunch], hours: "11:30-15:30", book: advised, why: "Venison curry high over the lagoon" }
  - { name: Palais de Barbizon, area: Chamarel, at: [-20.4265, 57.3915], cuisine: [creole], price: 1, serves: [lunch], diets: [vegetarian], hours: "12:00-15:30", why: "A family's set lunch, with rum punch" }
  - { name: L'Alchimiste, area: Chamarel, at: [-20.4277, 57.3967], cuisine: [french, mauritian], price: 3, serves: [lunch], hours: "Mo-Sa 11:30-15:00", why: "Palm-heart salad at the distillery" }
  - { name: Enso, area: Le Morne, at: [-20.4275, 57.3605], cuisine: [international, seafood], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 12:00-22:00", why: "Where kitesurfers eat in La Gaulette" }
  - { name: Le Bois Chéri, area: Grand Bassin, at: [-20.4270, 57.5170], cuisine: [mauritian], price: 3, serves: [lunch], hours: "11:00-15:00", why: "Tea-scented dishes above the plantation" }
  - { name: Le Courtyard, area: Port Louis, at: [-20.1650, 57.5005], cuisine: [french], price: 4, serves: [lunch], hours: "Mo-Fr 12:00-15:00", book: advised, why: "The capital's business lunch" }
  - { name: First Restaurant, area: Port Louis, at: [-20.1605, 57.5045], cuisine: [chinese, dim-sum], price: 2, serves: [lunch, dinner], hours: "Tu-Su 11:00-14:30,18:00-21:00", why: "Dim sum on the edge of Chinatown" }
  - { name: Le Fangourin, area: Pamplemousses, at: [-20.0980, 57.5750], cuisine: [mauritian], price: 2, serves: [lunch], diets: [vegetarian], hours: "Mo-Sa 11:30-16:00", kids: great, why: "Raw-sugar puddings beside a lawn" }
  - { name: Chez Tante Athalie, area: Pamplemousses, at: [-20.1135, 57.5985], cuisine: [creole], price: 2, serves: [lunch], hours: "Tu-Sa 12:00-14:30", why: "A garden lunch among vintage cars" }
  - { name: La Table du Château, area: Pamplemousses, at: [-20.0730, 57.6185], cuisine: [mauritian, french], price: 3, serves: [lunch], hours: "12:00-15:00", why: "Estate fruit in every course" }
  - { name: Le Capitaine, area: Grand Baie, at: [-20.0125, 57.5755], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-15:00,18:00-22:00", book: advised, why: "Lobster at the edge of the bay" }
  - { name: Le Pescatore, area: Grand Baie, at: [-20.0280, 57.5505], cuisine: [seafood, french], price: 4, serves: [lunch, dinner], hours: "12:00-14:00,19:00-21:30", book: advised, why: "Formal fish cookery on a veranda" }
dayTrips:
  - name: Île aux Cerfs
    at: [-20.2680, 57.8000]
    by: car
    minutes: 105
    around: ferry
    how: "Drive to Trou d'Eau Douce, where shuttles and speedboats cross from 9 until about 16:00."
    about: "A beach island in the broad eastern lagoon."
    sights:
      - { name: Île aux Cerfs beach, is: beach, at: [-20.2660, 57.8040], fame: 5, minutes: 210, tags: [beach], setting: outdoor, price: 2, hours: "09:00-16:30", kids: great,
          why: "Sandbars and a wading channel", about: "The crowds stay near the jetty, and ten minutes' walk finds emptier coves." }
      - { name: Grand River South East waterfall, is: boat, at: [-20.2830, 57.7745], fame: 3, minutes: 50, tags: [nature], setting: outdoor, price: 2, hours: "09:30-15:30",
          why: "Upriver by boat to a cascade", about: "Launches take turns to approach a low, wide fall between basalt banks." }
  - name: Mahébourg
    at: [-20.4200, 57.7150]
    by: car
    minutes: 75
    around: car
    how: "Cross the plateau on the motorway and carry on past the airport."
    about: "An unhurried old port with the island's best coral and its rarest wildlife."
    sights:
      - { name: Blue Bay Marine Park, is: boat, at: [-20.4440, 57.7165], fame: 4, minutes: 100, tags: [animals, beach], setting: outdoor, price: 2, hours: "09:00-16:00", kids: great,
          why: "Coral through a glass-bottomed boat", about: "Short trips from the public beach, with a stop to snorkel among parrotfish." }
      - { name: Île aux Aigrettes, is: nature, at: [-20.4260, 57.7235], fame: 3, minutes: 120, tags: [animals, nature], setting: outdoor, price: 3, hours: "Mo-Sa 09:30-12:30,13:30-16:00; Su 09:30-12:00", book: required, kids: great,
          why: "Pink pigeons and roaming tortoises", about: "Wildlife Foundation rangers take groups over from Pointe Jérôme to a restored islet." }
      - { name: National History Museum, is: museum, at: [-20.4163, 57.7033], fame: 2, minutes: 50, tags: [history], setting: indoor, price: 0, hours: "Mo,Th-Sa 09:00-16:00; Su 09:00-12:00",
          why: "Shipwreck relics in a French manor", about: "Both wounded commanders of the 1810 sea battle were nursed in this house." }
  - name: Souillac
    at: [-20.5150, 57.5250]
    by: car
    minutes: 80
    around: car
    how: "Follow the coast road south through Baie du Cap."
    about: "The reefless south, where ocean swell hits black cliffs."
    sights:
      - { name: Gris Gris, is: viewpoint, at: [-20.5243, 57.5305], fame: 3, minutes: 50, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "Breakers straight from the far south", about: "A grassy clifftop with a path to the Weeping Rock; swimming here is deadly." }
      - { name: Rochester Falls, is: nature, at: [-20.5025, 57.5170], fame: 2, minutes: 50, tags: [nature], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
          why: "Water over square basalt columns", about: "A ten-metre fall at the end of a rough track through the cane." }
      - { name: Saint Aubin estate, is: garden, at: [-20.4955, 57.5500], fame: 2, minutes: 80, tags: [food, history], setting: mixed, price: 2, hours: "09:00-16:00",
          why: "Vanilla vines and a small distillery", about: "A plantation house of 1819 that also serves lunch on its veranda." }
