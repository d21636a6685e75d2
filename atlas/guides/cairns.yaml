name: Cairns
aka: [Gimuy, Great Barrier Reef, Tropical North Queensland]
depth: full
country: AU
region: oceania
timeZone: Australia/Brisbane
at: [-16.9210, 145.7765]
categories: [adventure]
rhythm: nature
tagline: Reef on one side, rainforest behind
expect: >-
  Cairns is a flat, easy-going port from which boats leave each morning for the Great Barrier Reef. The town has mudflats instead of a beach.
  May to October is dry and warm; the rest is steamy, with stinging jellyfish and a risk of cyclones. Crocodiles live in the creeks and sea, so swim only where signs allow.
  Bleaching has damaged parts of the reef, and the outer sites are in the best shape.
highlights: [Snorkelling on the outer reef, Skyrail over the canopy to Kuranda, Crocodiles on the Daintree River, Waterfall swims on the Tablelands]
bestMonths: [5, 6, 7, 8, 9, 10]
nights: [4, 7]
climate:
  highC: [32, 31, 31, 29, 28, 26, 26, 27, 28, 30, 31, 32]
  lowC: [24, 24, 23, 22, 20, 18, 17, 17, 19, 21, 22, 24]
  rainDays: [16, 17, 16, 14, 10, 7, 6, 5, 4, 6, 8, 11]
closingDays: Dec 25 off
transport:
  mode: car
  kmh: 42
  accessMinutes: 7
  advice: >-
    The centre and the reef terminal are walkable, and tours collect from hotels. Very cheap Translink buses serve the northern beaches.
    Hire a car for the Tablelands and the Daintree, and never drive into floodwater.
  links: [[City centre, Kuranda, car, 40], [Smithfield, Kuranda, car, 25], [Redlynch, Kuranda, car, 40], [Northern Beaches, Kuranda, car, 38]]
areas:
  - { name: City centre, at: [-16.9210, 145.7765], stay: true, about: "Hotels, dive shops and restaurants behind the Esplanade." }
  - { name: Edge Hill, at: [-16.8995, 145.7470], about: "A leafy suburb beside the botanic gardens." }
  - { name: Smithfield, at: [-16.8480, 145.6950], about: "The foot of the range, where the cableway starts." }
  - { name: Northern Beaches, at: [-16.7600, 145.6800], stay: true, about: "Palm Cove, Trinity Beach and other quiet resorts up the highway." }
  - { name: Kuranda, at: [-16.8195, 145.6360], about: "A market village in the rainforest, which shuts by mid-afternoon." }
  - { name: Redlynch, at: [-16.9400, 145.6900], about: "A valley of cane fields and freshwater swimming holes." }
hubs:
  - { name: Cairns Airport, is: airport, code: CNS, at: [-16.8765, 145.7545], by: taxi, minutes: 15, how: "Take a taxi, rideshare or hotel shuttle for the seven kilometres into town." }
  - { name: Cairns station, is: station, at: [-16.9255, 145.7712], by: walk, minutes: 10, how: "Walk through Cairns Central shopping centre and down Shields Street." }
dishes:
  - { name: barramundi, for: meal, about: "The big estuary fish of the north, grilled or battered." }
  - { name: chilli mud crab, for: meal, about: "A heavy-clawed mangrove crab, priced by weight." }
  - { name: Moreton Bay bugs, for: meal, about: "Flat lobsters, split and grilled with garlic butter." }
  - { name: tropical fruit ice cream, for: snack, diets: [vegetarian], about: "Made from black sapote, jackfruit or Davidson plum." }
  - { name: Mareeba coffee, for: drink, about: "Mild arabica grown an hour inland." }
sights:
  - { name: Great Barrier Reef day boat, aka: [Outer reef trip], is: boat, area: City centre, at: [-16.9215, 145.7805], fame: 5, minutes: 480, tags: [nature, animals, adventure], setting: outdoor, price: 4, hours: "08:00-17:00", book: required, kids: great,
      why: "Snorkel or dive the outer reef", about: "Boats take about 90 minutes to reach the coral, with gear and lunch on board.", tip: "Check-in is usually by 8. Take seasickness tablets early, and leave 24 hours between diving and flying." }
  - { name: Skyrail Rainforest Cableway, is: ride, area: Smithfield, at: [-16.8478, 145.6953], fame: 5, minutes: 165, tags: [nature, views], setting: mixed, price: 4, hours: "09:00-15:30", book: required, kids: great,
      why: "Seven kilometres over the treetops", about: "Gondolas cross the range to Kuranda, stopping at a boardwalk and at Barron Falls.", tip: "A combined ticket goes one way by cableway and the other by train." }
  - { name: Kuranda Scenic Railway, is: ride, area: City centre, at: [-16.9255, 145.7712], fame: 4, minutes: 390, tags: [views, history], setting: mixed, price: 4, hours: "09:30-16:00", book: required,
      why: "Old carriages up the Barron Gorge", about: "Trains leave at 8.30 and 9.30, climb through fifteen tunnels and return after lunch in Kuranda." }
  - { name: Esplanade Lagoon, aka: [Cairns Lagoon], is: beach, area: City centre, at: [-16.9195, 145.7782], fame: 5, minutes: 90, tags: [beach, local-life], setting: outdoor, price: 0, hours: "06:00-21:00; We 12:00-21:00", kids: great, everyDay: true,
      why: "A free saltwater pool by the bay", about: "The town's substitute for a beach has sand, lifeguards and public barbecues." }
  - { name: Fitzroy Island trip, is: boat, area: City centre, at: [-16.9213, 145.7808], fame: 4, minutes: 420, tags: [beach, nature, animals], setting: outdoor, price: 4, hours: "11:00-18:00", book: required, kids: great,
      why: "Turtles off a rainforest island", about: "A 45-minute ferry reaches coral beaches and the track to Nudey Beach." }
  - { name: Green Island trip, is: boat, area: City centre, at: [-16.9217, 145.7806], fame: 3, minutes: 300, tags: [beach, nature], setting: outdoor, price: 4, hours: "10:30-15:30", book: required, kids: great,
      why: "A coral cay in half a day", about: "Glass-bottomed boats and shallow snorkelling suit those who dislike deep water." }
  - { name: Cairns Botanic Gardens, aka: [Flecker Botanic Gardens], is: garden, area: Edge Hill, at: [-16.8995, 145.7473], fame: 4, minutes: 100, tags: [nature], setting: outdoor, price: 0, hours: "07:30-17:30", everyDay: true,
      why: "Gingers, orchids and a swamp boardwalk", about: "Dense tropical planting and a butterfly conservatory adjoin the Centenary Lakes." }
  - { name: Palm Cove beach, aka: [Palm Cove], is: beach, area: Northern Beaches, at: [-16.7445, 145.6715], fame: 4, minutes: 130, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "Paperbarks and palms along the sand", about: "A smart village strip faces Double Island.", tip: "Swim only between the flags, and inside the stinger net from November to May." }
  - { name: Hartley's Crocodile Adventures, is: zoo, area: Northern Beaches, at: [-16.6630, 145.5655], fame: 4, minutes: 200, tags: [animals], setting: outdoor, price: 3, hours: "08:30-17:00", kids: great,
      why: "Big salties lunging beside your boat", about: "A lagoon cruise and keeper talks, with cassowaries, koalas and a working crocodile farm." }
  - { name: Cairns Aquarium, is: aquarium, area: City centre, at: [-16.9182, 145.7737], fame: 3, minutes: 110, tags: [animals, science], setting: indoor, price: 3, hours: "09:30-15:30", kids: great,
      why: "From rainforest creek to reef wall", about: "Every species comes from the region, and there is a hospital for turtles." }
  - { name: Kuranda markets, is: market, area: Kuranda, at: [-16.8190, 145.6330], fame: 3, minutes: 70, tags: [shopping, food], setting: mixed, price: 0, hours: "We-Su 10:00-15:00",
      why: "Hippy stalls under the trees", about: "Two warrens of huts sell opals, didgeridoos and snacks." }
  - { name: Australian Butterfly Sanctuary, is: zoo, area: Kuranda, at: [-16.8180, 145.6327], fame: 3, minutes: 55, tags: [animals], setting: indoor, price: 2, hours: "10:00-15:00", kids: great,
      why: "Birdwings that land on bright shirts", about: "A big flight house has a breeding laboratory that you can look into." }
  - { name: Birdworld Kuranda, is: zoo, area: Kuranda, at: [-16.8175, 145.6320], fame: 2, minutes: 50, tags: [animals], setting: outdoor, price: 2, hours: "10:00-15:30", kids: great,
      why: "Parrots on your shoulders", about: "A walk-through aviary where the birds steal earrings and buttons." }
  - { name: Barron Falls lookout, aka: [Din Din, Barron Falls], is: viewpoint, area: Kuranda, at: [-16.8385, 145.6435], fame: 3, minutes: 45, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A trickle or a monster, by season", about: "A raised boardwalk winds to the rim of the gorge, which thunders from January to March." }
  - { name: Crystal Cascades, is: nature, area: Redlynch, at: [-16.9617, 145.6795], fame: 3, minutes: 90, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Cool granite pools in the forest", about: "A sealed path follows Freshwater Creek past a string of swimming holes.", tip: "Keep out after heavy rain and stay within the fences." }
  - { name: Rusty's Markets, is: market, area: City centre, at: [-16.9243, 145.7752], fame: 3, minutes: 50, tags: [food, local-life], setting: indoor, price: 0, hours: "Fr,Sa 06:00-17:00; Su 06:00-15:00", best: morning,
      why: "Mangosteens, samosas and cane juice", about: "Growers from the coast and Tablelands fill a shed three days a week." }
  - { name: Cairns Night Markets, is: market, area: City centre, at: [-16.9200, 145.7766], fame: 3, minutes: 50, tags: [shopping, food], setting: indoor, price: 0, hours: "16:30-22:30", best: evening,
      why: "Souvenirs and cheap foot massages", about: "A covered arcade runs from the Esplanade through to Abbott Street." }
  - { name: Esplanade boardwalk, is: viewpoint, area: City centre, at: [-16.9155, 145.7730], fame: 3, minutes: 50, tags: [views, animals], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Pelicans and waders on the mudflats", about: "A waterside path leads north past Muddy's playground, with fruit bats overhead at dusk." }
  - { name: Cairns Art Gallery, is: gallery, area: City centre, at: [-16.9212, 145.7772], fame: 3, minutes: 45, tags: [art], setting: indoor, price: 0, hours: "Mo-Fr 09:00-17:00; Sa 10:00-17:00; Su 10:00-14:00",
      why: "Cape York and Torres Strait artists", about: "Changing shows occupy a colonnaded government office of the 1930s." }
  - { name: Cairns Museum, is: museum, area: City centre, at: [-16.9222, 145.7757], fame: 2, minutes: 60, tags: [history], setting: indoor, price: 1, hours: "Mo-Sa 10:00-16:00",
      why: "Cane, cyclones and life in the heat", about: "The verandahed School of Arts tells the town's story with some humour." }
  - { name: Red Arrow circuit, is: hike, area: Edge Hill, at: [-16.8985, 145.7510], fame: 2, minutes: 55, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", best: morning, effort: moderate,
      why: "The locals' stair climb with a view", about: "A short steep loop on Mount Whitfield overlooks the runway and the Coral Sea." }
  - { name: Australian Armour and Artillery Museum, is: museum, area: Smithfield, at: [-16.8505, 145.6965], fame: 2, minutes: 100, tags: [history], setting: indoor, price: 2, hours: "09:30-16:30",
      why: "Hangars full of tanks", about: "A very large private collection, strongest on the Second World War." }
  - { name: Hemingway's Brewery at Cairns Wharf, is: nightlife, area: City centre, at: [-16.9262, 145.7803], fame: 2, minutes: 75, tags: [nightlife], setting: mixed, price: 2, hours: "12:00-22:00", best: evening, kids: dull,
      why: "Tank-fresh beer in a cargo shed", about: "Tables spill onto the timber wharf beside Trinity Inlet." }
eateries:
  - { name: Prawn Star, area: City centre, at: [-16.9190, 145.7815], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "11:00-21:00", why: "Cold prawns aboard moored trawlers" }
  - { name: Ochre, area: City centre, at: [-16.9232, 145.7805], cuisine: [australian], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 11:30-14:30,17:30-21:00", book: advised, why: "Kangaroo, crocodile and bush spices" }
  - { name: Dundee's on the Waterfront, area: City centre, at: [-16.9228, 145.7806], cuisine: [australian, seafood], price: 3, serves: [lunch, dinner], hours: "11:30-21:30", why: "Mud crab and platters by the inlet" }
  - { name: Salt House, area: City centre, at: [-16.9175, 145.7812], cuisine: [australian], price: 3, serves: [lunch, dinner, drinks], hours: "12:00-22:00", why: "A wood grill at the marina's tip" }
  - { name: Tha Fish, area: City centre, at: [-16.9197, 145.7807], cuisine: [seafood], price: 3, serves: [dinner], hours: "17:30-21:00", why: "Choose a reef fish and how it's cooked" }
  - { name: Villa Romana, area: City centre, at: [-16.9188, 145.7758], cuisine: [italian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", kids: great, why: "Big bowls of pasta on the Esplanade" }
  - { name: Tamarind, area: City centre, at: [-16.9235, 145.7790], cuisine: [asian], price: 4, serves: [dinner], hours: "Tu-Sa 17:30-21:30", book: advised, kids: dull, why: "Whole barramundi with Thai flavours" }
  - { name: Caffiend, area: City centre, at: [-16.9232, 145.7752], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "07:00-14:00", why: "Chilli eggs on Grafton Street" }
  - { name: Perrotta's at the Gallery, area: City centre, at: [-16.9213, 145.7774], cuisine: [mediterranean], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "07:00-21:00", why: "An all-day deck for watching the street" }
  - { name: Bayleaf Balinese Restaurant, area: City centre, at: [-16.9135, 145.7685], cuisine: [indonesian], price: 2, serves: [dinner], diets: [vegetarian], hours: "Tu-Sa 18:00-21:00", why: "Rijsttafel from Balinese cooks" }
  - { name: Night Markets food court, area: City centre, at: [-16.9198, 145.7768], cuisine: [asian], price: 1, serves: [lunch, dinner], hours: "11:00-22:30", why: "Pile a plate as high as you dare" }
  - { name: Fetta's Greek Taverna, area: City centre, at: [-16.9222, 145.7742], cuisine: [greek], price: 2, serves: [dinner], diets: [vegetarian], hours: "Tu-Su 17:30-21:30", why: "Mezze, with dancing at weekends" }
  - { name: NOA, area: Edge Hill, at: [-16.9025, 145.7425], cuisine: [australian], price: 3, serves: [breakfast, lunch, dinner], hours: "Tu-Sa 07:00-21:00; Su 07:00-14:00", why: "A corner bistro near the gardens" }
  - { name: Nu Nu, area: Northern Beaches, at: [-16.7485, 145.6718], cuisine: [australian], price: 4, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "Th-Mo 08:00-21:00", book: advised, why: "Tropical cooking right on the sand" }
  - { name: L'Unico, area: Northern Beaches, at: [-16.7850, 145.6990], cuisine: [italian], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:00", why: "Seafood linguine at Trinity Beach" }
  - { name: Frogs Restaurant, area: Kuranda, at: [-16.8182, 145.6322], cuisine: [australian], price: 2, serves: [lunch], hours: "10:00-15:00", kids: great, why: "A market deck with water dragons" }
dayTrips:
  - { name: Daintree Rainforest, at: [-16.2600, 145.4000], by: car, minutes: 105, around: car, how: "Follow the coast highway through Mossman; a cable ferry crosses the river for Cape Tribulation.", about: "Very old rainforest that runs down to the sea, on Kuku Yalanji land.",
      sights: [
        { name: Mossman Gorge, is: nature, at: [-16.4715, 145.3500], fame: 4, minutes: 110, tags: [nature], setting: outdoor, price: 1, hours: "08:00-17:00", why: "Clear water over granite boulders", about: "A shuttle from the Aboriginal-run centre leads to boardwalks and a forest circuit." },
        { name: Daintree River cruise, is: boat, at: [-16.2620, 145.3880], fame: 4, minutes: 75, tags: [animals, nature], setting: outdoor, price: 2, hours: "09:00-16:30", kids: great, book: advised, why: "Wild crocodiles on the mudbanks", about: "Small boats leave near the ferry, and sightings are best at low tide in winter." },
        { name: Cape Tribulation, is: beach, at: [-16.0770, 145.4690], fame: 4, minutes: 60, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", why: "Where the forest meets the reef", about: "A short boardwalk overlooks a curved beach that is for walking, never swimming." } ],
      eateries: [ { name: Mason's Café, at: [-16.0925, 145.4620], cuisine: [burgers], price: 2, serves: [lunch], hours: "11:00-15:00", why: "Croc burgers by a swimming hole" } ] }
  - { name: Atherton Tablelands, at: [-17.3000, 145.6000], by: car, minutes: 75, around: car, how: "Climb the very winding Gillies Highway from Gordonvale.", about: "Cool dairy country with crater lakes and waterfalls.",
      sights: [
        { name: Millaa Millaa Falls, is: nature, at: [-17.4955, 145.6110], fame: 4, minutes: 55, tags: [nature], setting: outdoor, price: 0, hours: "24/7", why: "A neat curtain framed by tree ferns", about: "The first of three falls on a loop road has a cold pool beneath it." },
        { name: Lake Eacham, is: nature, at: [-17.2840, 145.6285], fame: 3, minutes: 80, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great, why: "Swim in a forest-ringed crater", about: "Steps lead into deep blue water, and turtles gather below a viewing deck." },
        { name: Curtain Fig Tree, is: nature, at: [-17.2855, 145.5735], fame: 3, minutes: 25, tags: [nature], setting: outdoor, price: 0, hours: "24/7", why: "Fifteen metres of hanging roots", about: "A boardwalk circles a strangler fig some 500 years old." } ],
      eateries: [ { name: Yungaburra Hotel, at: [-17.2705, 145.5830], cuisine: [pub], price: 2, serves: [lunch, dinner], hours: "12:00-14:00,18:00-20:00", why: "Counter meals in a 1910 timber pub" } ] }
  - { name: Port Douglas, at: [-16.4840, 145.4650], by: car, minutes: 70, around: car, how: "Take the Captain Cook Highway along the shore, or a shuttle bus.", about: "A low-rise resort town on a headland.",
      sights: [
        { name: Four Mile Beach, is: beach, at: [-16.4865, 145.4685], fame: 4, minutes: 110, tags: [beach], setting: outdoor, price: 0, hours: "24/7", why: "Firm sand with no buildings in sight", about: "Lifeguards patrol the north end, where a path climbs Flagstaff Hill." },
        { name: Wildlife Habitat, is: zoo, at: [-16.5265, 145.4560], fame: 3, minutes: 120, tags: [animals], setting: mixed, price: 3, hours: "08:00-16:00", kids: great, why: "Tree kangaroos and tame wallabies", about: "Walk-through enclosures recreate wetland, savannah and rainforest." } ],
      eateries: [ { name: Salsa Bar & Grill, at: [-16.4822, 145.4615], cuisine: [australian], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:00-14:30,17:30-21:00", book: advised, why: "Seafood in a white Queenslander house" } ] }
