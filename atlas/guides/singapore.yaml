name: Singapore
aka: [Singapura, Singapur, Singapour]
depth: full
country: SG
region: asia
timeZone: Asia/Singapore
at: [1.2931, 103.8520]
categories: [city]
tagline: Hawker food in a city of gardens
expect: >-
  Singapore sets Chinese, Malay and Indian quarters around a bay of glasshouses and towers, with real rainforest a metro ride away.
  English is spoken everywhere and travel with children is easy. Hotels, alcohol and tickets are dear, though a hawker meal costs a few dollars.
  Every day is hot and humid, and a thunderstorm can arrive in any month.
highlights:
  - The Supertrees lit up after dark
  - Chicken rice and satay at a hawker centre
  - Orchids in the Botanic Gardens
  - Temples and shophouses in three old quarters
  - A tram through the Night Safari
bestMonths: [2, 3, 4, 7, 8]
nights: [3, 5]
climate:
  highC: [31, 32, 32, 32, 32, 32, 31, 31, 32, 32, 31, 31]
  lowC: [24, 25, 25, 25, 26, 26, 25, 25, 25, 25, 25, 24]
  rainDays: [13, 9, 12, 15, 15, 13, 14, 14, 13, 15, 19, 19]
transport:
  mode: metro
  kmh: 28
  accessMinutes: 13
  advice: >-
    Tap a bank card on the MRT and buses, and tap again on leaving. Eating and drinking on board are fined.
    Grab and metered taxis are fairly priced and save time to the zoo. Sentosa is reached by monorail or boardwalk from HarbourFront.
  links:
    - [Mandai, Civic District, taxi, 40]
    - [Mandai, Marina Bay, taxi, 40]
    - [Mandai, Chinatown, taxi, 40]
    - [Mandai, Orchard, taxi, 35]
    - [Sentosa, Civic District, metro, 45]
    - [Sentosa, Marina Bay, metro, 45]
    - [Sentosa, Chinatown, metro, 35]
    - [Sentosa, HarbourFront, train, 25]
    - [Changi, Civic District, metro, 50]
areas:
  - { name: Civic District, aka: [City Hall, Bras Basah], at: [1.2925, 103.8510], stay: true, about: "Colonial public buildings around the Padang, most of them now museums." }
  - { name: Marina Bay, at: [1.2840, 103.8600], stay: true, about: "Reclaimed land around a freshwater bay, with the largest hotels." }
  - { name: Chinatown, aka: [Tanjong Pagar, Telok Ayer], at: [1.2815, 103.8450], stay: true, about: "Restored shophouses, temples and hawker centres at the foot of the banks." }
  - { name: The Quays, aka: [Singapore River], at: [1.2895, 103.8460], stay: true, about: "River warehouses converted into bars and restaurants." }
  - { name: Kampong Glam, aka: [Kampong Gelam, Bugis], at: [1.3020, 103.8585], stay: true, about: "The old Malay royal seat and Arab traders' streets." }
  - { name: Little India, at: [1.3080, 103.8525], stay: true, about: "Goldsmiths and garland sellers along Serangoon Road, most crowded on Sunday evenings." }
  - { name: Orchard, aka: [Tanglin], at: [1.3060, 103.8290], stay: true, about: "The shopping avenue, running west towards embassies and the Botanic Gardens." }
  - { name: Katong, aka: [Joo Chiat, East Coast], at: [1.3080, 103.9030], about: "A low-rise Peranakan and Eurasian suburb near the sea." }
  - { name: Sentosa, at: [1.2540, 103.8200], about: "A resort island of rides and imported sand." }
  - { name: HarbourFront, aka: [Telok Blangah], at: [1.2700, 103.8170], about: "A cruise terminal and mall below a line of wooded hills." }
  - { name: Pasir Panjang, aka: [Kent Ridge], at: [1.2920, 103.7780], about: "The university's stretch of the west coast." }
  - { name: Mandai, at: [1.4050, 103.7880], about: "A cluster of wildlife parks beside a reservoir in the north." }
  - { name: Thomson, aka: [Toa Payoh], at: [1.3430, 103.8380], about: "Housing estates on the edge of the central forest." }
  - { name: Bukit Timah, at: [1.3480, 103.7770], about: "A leafy suburb beneath the island's highest hill." }
  - { name: Jurong, at: [1.3360, 103.7320], about: "A western new town built around a lake." }
  - { name: Kranji, at: [1.4330, 103.7420], about: "Farms and mangroves facing Malaysia." }
  - { name: Changi, at: [1.3610, 103.9830], about: "The eastern tip, taken up mostly by the airport." }
hubs:
  - { name: Changi Airport, is: airport, code: SIN, at: [1.3574, 103.9884], by: metro, minutes: 50, how: "Take the MRT from Terminal 2 or 3 and change at Tanah Merah; a taxi takes about 25 minutes." }
  - { name: Marina Bay Cruise Centre, is: port, at: [1.2667, 103.8603], by: metro, minutes: 25, how: "A covered walk leads to Marina South Pier at the end of the North-South line." }
  - { name: Woodlands Train Checkpoint, is: station, at: [1.4436, 103.7695], by: metro, minutes: 65, how: "After the shuttle from Johor Bahru, take a bus to Woodlands MRT for the Thomson-East Coast line." }
dishes:
  - { name: Hainanese chicken rice, for: meal, about: "Poached chicken on rice cooked in its stock, with chilli, ginger and dark soy." }
  - { name: laksa, for: meal, about: "Thick rice noodles in coconut and dried-shrimp broth with cockles." }
  - { name: chilli crab, for: meal, about: "Mud crab in sweet tomato and egg gravy, mopped up with fried buns and priced by weight." }
  - { name: bak kut teh, for: meal, about: "Pork ribs in a clear soup of garlic and white pepper." }
  - { name: roti prata, for: snack, about: "Flaky griddled bread with a saucer of curry." }
  - { name: kaya toast, for: snack, diets: [vegetarian], about: "Coconut jam and cold butter in thin toast, dipped in barely set eggs." }
  - { name: kopi, for: drink, diets: [vegetarian], about: "Dark coffee strained through cloth, with condensed milk unless you ask for kopi-o." }
sights:
  - { name: Gardens by the Bay, aka: [Cloud Forest, Flower Dome], is: garden, area: Marina Bay, at: [1.2838, 103.8652], fame: 5, minutes: 150, tags: [nature, architecture], setting: indoor, price: 3, hours: "09:00-21:00", kids: great, book: advised,
      why: "A misty mountain under glass", about: "Two cooled conservatories, one with a waterfall and aerial walkways and one with baobabs and old olives.", tip: "Each dome shuts about one day a month for maintenance." }
  - { name: Marina Bay Sands SkyPark, aka: [Marina Bay Sands], is: viewpoint, area: Marina Bay, at: [1.2852, 103.8610], fame: 5, minutes: 60, tags: [views, architecture], setting: outdoor, price: 3, hours: "11:00-16:00,17:00-21:00", best: sunset, book: advised,
      why: "The deck laid across three towers", about: "A prow 200 metres up, looking over the skyline and the ships at anchor.", tip: "The infinity pool is for hotel guests only." }
  - { name: Singapore Botanic Gardens, aka: [National Orchid Garden], is: garden, area: Orchard, at: [1.3120, 103.8160], fame: 5, minutes: 150, tags: [nature, history], setting: outdoor, price: 2, hours: "08:30-19:00", best: morning, kids: great,
      why: "Orchids and a scrap of old jungle", about: "World Heritage gardens of 1859, where the region's rubber industry began.", tip: "Only the orchid garden charges; the rest is open from 5 until midnight." }
  - { name: Merlion Park, aka: [Merlion], is: landmark, area: Marina Bay, at: [1.2868, 103.8545], fame: 5, minutes: 25, tags: [views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The spouting lion-headed fish", about: "The national mascot of 1972, on a jetty with the whole bay in front of it." }
  - { name: Supertree Grove light show, aka: [Garden Rhapsody, Supertree Grove], is: show, area: Marina Bay, at: [1.2819, 103.8639], fame: 4, minutes: 45, tags: [views, music, architecture], setting: outdoor, price: 0, hours: "19:25-20:20,20:25-21:20", best: evening, kids: great,
      why: "Steel trees glowing to music", about: "Planted towers up to 50 metres high, best watched lying on the ground beneath.", tip: "Shows start at 7.45 and 8.45." }
  - { name: Singapore Zoo, is: zoo, area: Mandai, at: [1.4043, 103.7910], fame: 4, minutes: 240, tags: [animals, nature], setting: outdoor, price: 3, hours: "08:30-18:00", best: morning, kids: great,
      why: "Orangutans climbing overhead", about: "Moats and planting take the place of bars on a forested peninsula." }
  - { name: Buddha Tooth Relic Temple, aka: [Buddha Tooth Relic Temple and Museum], is: temple, area: Chinatown, at: [1.2815, 103.8443], fame: 4, minutes: 50, tags: [religion, architecture], setting: indoor, price: 0, hours: "09:00-17:00",
      why: "A gold stupa and a roof garden", about: "A Tang-style temple of 2007 with chanting below and the relic on the fourth floor." }
  - { name: National Gallery Singapore, is: gallery, area: Civic District, at: [1.2903, 103.8519], fame: 4, minutes: 135, tags: [art, architecture, history], setting: indoor, price: 2, hours: "10:00-19:00",
      why: "South-east Asian art in the old courts", about: "The former Supreme Court and City Hall, joined by a glass roof, with a children's art centre." }
  - { name: Night Safari, is: zoo, area: Mandai, at: [1.4022, 103.7881], fame: 4, minutes: 150, tags: [animals, nature], setting: outdoor, price: 3, hours: "19:15-24:00", best: evening, daylight: false, kids: great, book: advised,
      why: "Tapirs and tigers after dark", about: "A tram and walking trails pass nocturnal animals under dim artificial moonlight." }
  - { name: Chinatown streets, aka: [Pagoda Street, Ann Siang Hill], is: quarter, area: Chinatown, at: [1.2835, 103.8443], fame: 4, minutes: 60, tags: [history, shopping, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Shophouses, murals and medicine halls", about: "Souvenir lanes lead up to the clan houses of Ann Siang Hill, past Yip Yew Chong's painted scenes." }
  - { name: Sultan Mosque, aka: [Masjid Sultan], is: mosque, area: Kampong Glam, at: [1.3022, 103.8590], fame: 4, minutes: 30, tags: [religion, architecture], setting: indoor, price: 0, hours: "Sa-Th 10:00-12:00,14:00-16:00",
      why: "Gold domes ringed with bottle ends", about: "The chief mosque, rebuilt by 1932, lends robes to visitors at the door." }
  - { name: Haji Lane and Arab Street, aka: [Haji Lane], is: quarter, area: Kampong Glam, at: [1.3008, 103.8591], fame: 4, minutes: 60, tags: [shopping, art, local-life], setting: outdoor, price: 0, hours: "11:00-23:00", best: afternoon,
      why: "Boutiques, batik and perfume oils", about: "A painted alley of small shops and bars, parallel to a street of cloth and carpet merchants." }
  - { name: Tekka Centre and Serangoon Road, aka: [Tekka Centre, Tekka Market], is: market, area: Little India, at: [1.3062, 103.8506], fame: 4, minutes: 70, tags: [food, local-life, shopping], setting: mixed, price: 0, hours: "07:00-17:00", best: morning,
      why: "Little India doing its shopping", about: "A wet market with biryani stalls alongside, tailors upstairs and garland makers across the road." }
  - { name: Universal Studios Singapore, is: theme-park, area: Sentosa, at: [1.2566, 103.8212], fame: 4, minutes: 360, tags: [adventure], setting: mixed, price: 3, hours: "10:00-18:00", kids: great, book: advised,
      why: "Film rides around a small lagoon", about: "A compact park with duelling roller coasters, Transformers and Minions." }
  - { name: Jewel Changi, aka: [Jewel Changi Airport, Rain Vortex], is: landmark, area: Changi, at: [1.3602, 103.9898], fame: 4, minutes: 100, tags: [architecture, shopping, nature], setting: indoor, price: 0, hours: "11:00-22:00", kids: great,
      why: "A 40-metre waterfall indoors", about: "Terraced forest and shops under a glass doughnut, open without a boarding pass.", tip: "It joins Terminal 1, so it fits the day of your flight." }
  - { name: Singapore River cruise, is: boat, area: The Quays, at: [1.2900, 103.8461], fame: 4, minutes: 50, tags: [views, history], setting: mixed, price: 2, hours: "11:00-21:30", best: sunset, kids: great,
      why: "A bumboat under the old bridges", about: "Electric copies of cargo lighters loop from Clarke Quay into the bay." }
  - { name: Asian Civilisations Museum, is: museum, area: Civic District, at: [1.2875, 103.8514], fame: 3, minutes: 105, tags: [history, art], setting: indoor, price: 2, hours: "10:00-19:00; Fr 10:00-21:00",
      why: "Cargo from a ninth-century wreck", about: "Trade and faith across Asia, starting with Tang bowls raised from an Arab ship." }
  - { name: National Museum of Singapore, is: museum, area: Civic District, at: [1.2967, 103.8486], fame: 3, minutes: 100, tags: [history], setting: indoor, price: 2, hours: "10:00-19:00",
      why: "From Temasek to independence", about: "Seven centuries of the island's story under a dome of 1887.", tip: "Galleries are being renewed in turn, so check which are open." }
  - { name: ArtScience Museum, aka: [teamLab Future World], is: museum, area: Marina Bay, at: [1.2863, 103.8593], fame: 3, minutes: 100, tags: [art, science], setting: indoor, price: 3, hours: "10:00-19:00", kids: great, book: advised,
      why: "Drawings that swim across the walls", about: "A lotus-shaped building housing teamLab's digital rooms and touring shows." }
  - { name: Spectra, is: show, area: Marina Bay, at: [1.2843, 103.8585], fame: 3, minutes: 30, tags: [views, music], setting: outdoor, price: 0, hours: "19:45-20:25,20:45-21:25", best: evening, kids: great,
      why: "Lasers and fountains on the bay", about: "Fifteen minutes of projections on sheets of spray, on the hour from eight." }
  - { name: Sri Mariamman Temple, is: temple, area: Chinatown, at: [1.2827, 103.8453], fame: 3, minutes: 25, tags: [religion, architecture], setting: mixed, price: 0, hours: "07:00-12:00,18:00-21:00",
      why: "The island's oldest Hindu temple", about: "Founded in 1827, with tiers of painted gods over the door and plaster cows along its walls." }
  - { name: Thian Hock Keng, is: temple, area: Chinatown, at: [1.2810, 103.8476], fame: 3, minutes: 30, tags: [religion, history, architecture], setting: mixed, price: 0, hours: "07:30-17:00",
      why: "Where migrants thanked the sea goddess", about: "A Hokkien temple built without nails on what was then the beach." }
  - { name: Sri Veeramakaliamman Temple, is: temple, area: Little India, at: [1.3079, 103.8524], fame: 3, minutes: 25, tags: [religion], setting: mixed, price: 0, hours: "06:00-12:00,17:00-21:00",
      why: "Drums and oil lamps for Kali", about: "Tamil labourers began this shrine, which is fullest on Tuesdays and Fridays." }
  - { name: Raffles Hotel, aka: [Long Bar], is: landmark, area: Civic District, at: [1.2949, 103.8545], fame: 3, minutes: 60, tags: [history, architecture], setting: mixed, price: 3, hours: "12:00-22:00", best: afternoon, kids: dull,
      why: "A Singapore Sling at its source", about: "The arcades of the 1887 hotel are free to wander, and the Long Bar's floor crunches with peanut shells." }
  - { name: Clarke Quay, is: nightlife, area: The Quays, at: [1.2906, 103.8465], fame: 3, minutes: 90, tags: [nightlife, music], setting: mixed, price: 2, hours: "18:00-02:00", best: evening, kids: no,
      why: "Bars in painted godowns", about: "Five blocks of cover bands and clubs beneath giant plastic canopies." }
  - { name: Singapore Oceanarium, aka: [S.E.A. Aquarium], is: aquarium, area: Sentosa, at: [1.2583, 103.8205], fame: 3, minutes: 150, tags: [animals, science], setting: indoor, price: 3, hours: "10:00-19:00", kids: great,
      why: "Manta rays behind a 36-metre window", about: "A much enlarged aquarium that runs from jellyfish and fossil seas to the open ocean." }
  - { name: Fort Canning Park, aka: [Fort Canning Hill], is: park, area: Civic District, at: [1.2945, 103.8465], fame: 3, minutes: 65, tags: [history, nature], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "The hill of the Malay kings", about: "A royal shrine, a spice garden and a British fort gate among large old trees." }
  - { name: Peranakan Museum, is: museum, area: Civic District, at: [1.2943, 103.8490], fame: 3, minutes: 75, tags: [history, art], setting: indoor, price: 2, hours: "10:00-19:00; Fr 10:00-21:00",
      why: "Beadwork, kebayas and pink porcelain", about: "The household arts of the Straits-born communities, in a school of 1912." }
  - { name: Joo Chiat and Koon Seng Road, aka: [Peranakan houses], is: quarter, area: Katong, at: [1.3106, 103.9023], fame: 3, minutes: 75, tags: [architecture, food, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Pastel terraces with flowered tiles", about: "Lived-in 1920s houses off a long street of dumpling makers and bakeries." }
  - { name: Bird Paradise, is: zoo, area: Mandai, at: [1.4068, 103.7815], fame: 3, minutes: 180, tags: [animals, nature], setting: outdoor, price: 3, hours: "09:00-18:00", kids: great,
      why: "Walk-in aviaries the size of parks", about: "Hornbills, macaws and lories fly loose around you, and the penguin house offers a cold break." }
  - { name: Southern Ridges, aka: [Henderson Waves], is: hike, area: HarbourFront, at: [1.2760, 103.8155], fame: 3, minutes: 90, tags: [nature, views, architecture], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "A rippling bridge between hilltops", about: "Paved paths link Mount Faber to Telok Blangah Hill by a timber deck 36 metres above the road." }
  - { name: Singapore Cable Car, is: ride, area: HarbourFront, at: [1.2713, 103.8195], fame: 3, minutes: 50, tags: [views], setting: mixed, price: 2, hours: "09:00-21:30", kids: great,
      why: "Dangle above the cruise ships", about: "Cabins run from Mount Faber through an office tower and over the harbour to Sentosa." }
  - { name: Palawan Beach, is: beach, area: Sentosa, at: [1.2483, 103.8225], fame: 3, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A calm lagoon with a rope bridge", about: "Sentosa's family beach, sheltered by an islet with two lookout towers." }
  - { name: MacRitchie Reservoir, aka: [MacRitchie TreeTop Walk], is: hike, area: Thomson, at: [1.3420, 103.8345], fame: 3, minutes: 210, tags: [nature, animals, adventure], setting: outdoor, price: 0, hours: "Tu-Su 08:00-17:00", best: morning, effort: hard,
      why: "Rainforest from a hanging bridge", about: "An 11-kilometre circuit of boardwalks and dirt tracks takes in the TreeTop Walk.", tip: "Carry water, and keep food and plastic bags hidden from the macaques." }
  - { name: Singapore Flyer, is: ride, area: Marina Bay, at: [1.2893, 103.8631], fame: 3, minutes: 60, tags: [views], setting: indoor, price: 3, hours: "10:00-22:00", best: sunset, kids: great,
      why: "A cool half-hour above the harbour", about: "A 165-metre wheel from which Indonesian islands show on clear days." }
  - { name: Lau Pa Sat satay street, aka: [Lau Pa Sat, Telok Ayer Market], is: market, area: Chinatown, at: [1.2805, 103.8504], fame: 3, minutes: 60, tags: [food, architecture, nightlife], setting: mixed, price: 1, hours: "19:00-24:00", best: evening,
      why: "Charcoal smoke among the banks", about: "The road beside a Victorian cast-iron market closes nightly for grills and jugs of beer." }
  - { name: Esplanade, aka: [Esplanade - Theatres on the Bay, The Durian], is: show, area: Marina Bay, at: [1.2898, 103.8558], fame: 3, minutes: 50, tags: [music, architecture, views], setting: mixed, price: 0, hours: "18:00-22:00", best: evening,
      why: "Free concerts under spiked domes", about: "The national arts centre puts on short sets in its foyer most nights and has an open roof terrace." }
  - { name: Orchard Road, is: shop, area: Orchard, at: [1.3040, 103.8320], fame: 3, minutes: 90, tags: [shopping], setting: indoor, price: 0, hours: "10:00-22:00",
      why: "Two kilometres of linked malls", about: "Former nutmeg plantations, now department stores joined by cooled tunnels." }
  - { name: Tiong Bahru, is: quarter, area: Chinatown, at: [1.2849, 103.8325], fame: 3, minutes: 70, tags: [architecture, food, local-life], setting: outdoor, price: 0, hours: "24/7", best: morning, daylight: true,
      why: "Streamlined 1930s flats and a market", about: "An early housing estate with curved balconies, spiral back stairs and many cafés." }
  - { name: River Wonders, aka: [River Safari], is: zoo, area: Mandai, at: [1.4037, 103.7900], fame: 2, minutes: 140, tags: [animals], setting: mixed, price: 3, hours: "10:00-19:00", kids: great,
      why: "Manatees and giant pandas", about: "A sheltered route past the wildlife of the Mekong, Yangtze and Amazon." }
  - { name: Chinatown Heritage Centre, is: museum, area: Chinatown, at: [1.2835, 103.8444], fame: 2, minutes: 60, tags: [history, local-life], setting: indoor, price: 2, hours: "10:00-18:00",
      why: "Whole families in one cubicle", about: "Three shophouses refitted as a tailor's shop and the lodgings above it in the 1950s." }
  - { name: Indian Heritage Centre, is: museum, area: Little India, at: [1.3056, 103.8522], fame: 2, minutes: 60, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Traders, convicts and moneylenders", about: "The story of South Asians in the region, with a towering carved Chettinad doorway." }
  - { name: Singapore City Gallery, is: museum, area: Chinatown, at: [1.2795, 103.8453], fame: 2, minutes: 50, tags: [architecture, science], setting: indoor, price: 0, hours: "Mo-Sa 09:00-17:00",
      why: "The whole centre as a wooden model", about: "The planning authority explains how it fits six million people on one island." }
  - { name: Singapore Art Museum, aka: [SAM at Tanjong Pagar Distripark], is: gallery, area: Chinatown, at: [1.2718, 103.8370], fame: 2, minutes: 80, tags: [art], setting: indoor, price: 2, hours: "10:00-19:00",
      why: "Installations in a port warehouse", about: "Contemporary work from the region, shown on Keppel Road beside the container yards." }
  - { name: Marina Barrage, is: viewpoint, area: Marina Bay, at: [1.2806, 103.8710], fame: 2, minutes: 45, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Kites over a pump-house lawn", about: "The dam that turned the bay into a reservoir has a grass roof facing the skyline." }
  - { name: Fort Siloso, is: castle, area: Sentosa, at: [1.2590, 103.8087], fame: 2, minutes: 75, tags: [history, views], setting: mixed, price: 0, hours: "10:00-17:30",
      why: "British guns and tunnels", about: "A preserved coastal battery, approached by a lift and a treetop walkway." }
  - { name: Skyline Luge Sentosa, is: activity, area: Sentosa, at: [1.2545, 103.8170], fame: 2, minutes: 70, tags: [adventure], setting: outdoor, price: 2, hours: "11:00-19:00", kids: great,
      why: "Gravity carts down to the beach", about: "Steer down winding tracks through the trees and return by chairlift." }
  - { name: Adventure Cove Waterpark, is: theme-park, area: Sentosa, at: [1.2585, 103.8187], fame: 2, minutes: 240, tags: [adventure, animals], setting: outdoor, price: 3, hours: "10:00-17:00", kids: great,
      why: "Slides and a snorkelling reef", about: "A water park whose lazy river drifts through a tunnel of fish." }
  - { name: CHIJMES, is: landmark, area: Civic District, at: [1.2952, 103.8520], fame: 2, minutes: 25, tags: [architecture, history], setting: outdoor, price: 0, hours: "09:00-23:00",
      why: "A white convent turned to dining", about: "Cloisters and a Gothic chapel where French nuns ran a school and took in foundlings." }
  - { name: "St Andrew's Cathedral", is: church, area: Civic District, at: [1.2923, 103.8522], fame: 2, minutes: 25, tags: [religion, architecture], setting: indoor, price: 0, hours: "Tu-Sa 10:00-16:00", kids: dull,
      why: "Gothic plastered with egg white", about: "Indian convicts built the Anglican cathedral and polished it with a mix of shell lime and sugar." }
  - { name: Armenian Church, aka: [Church of St Gregory the Illuminator], is: church, area: Civic District, at: [1.2931, 103.8494], fame: 1, minutes: 20, tags: [religion, history], setting: mixed, price: 0, hours: "10:00-18:00", kids: dull,
      why: "A tiny round church of 1835", about: "Its garden has a memorial to Agnes Joaquim, who bred the national orchid." }
  - { name: Emerald Hill, is: quarter, area: Orchard, at: [1.3025, 103.8393], fame: 2, minutes: 30, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Merchants' houses behind the malls", about: "A quiet rising street of Chinese Baroque terraces with a few old bars at its foot." }
  - { name: East Coast Park, is: park, area: Katong, at: [1.3008, 103.9122], fame: 2, minutes: 100, tags: [beach, sport, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Flat cycling beside the strait", about: "Fifteen kilometres of casuarinas, barbecue pits and playgrounds, with bicycles for hire." }
  - { name: Geylang Serai Market, is: market, area: Katong, at: [1.3167, 103.8982], fame: 2, minutes: 50, tags: [food, local-life], setting: indoor, price: 0, hours: "Tu-Su 07:00-13:00", best: morning,
      why: "The Malay community's larder", about: "Spice pastes and fish downstairs, with halal cooked food and headscarves above." }
  - { name: Changi Chapel and Museum, is: museum, area: Changi, at: [1.3622, 103.9740], fame: 2, minutes: 65, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 09:30-17:30", kids: dull,
      why: "Letters and relics of captivity", about: "A small memorial to the soldiers and civilians interned by Japan from 1942 to 1945." }
  - { name: Sungei Buloh Wetland Reserve, is: nature, area: Kranji, at: [1.4467, 103.7301], fame: 2, minutes: 140, tags: [nature, animals], setting: outdoor, price: 0, hours: "07:00-19:00", best: morning,
      why: "Mudskippers and wild crocodiles", about: "Mangrove boardwalks and hides, with migrant waders from September to March." }
  - { name: Bukit Timah Nature Reserve, is: hike, area: Bukit Timah, at: [1.3484, 103.7774], fame: 2, minutes: 100, tags: [nature], setting: outdoor, price: 0, hours: "07:00-19:00", best: morning, effort: hard,
      why: "A steep climb in primary forest", about: "Trees that were never logged cover the 164-metre summit and hide any view." }
  - { name: Lee Kong Chian Natural History Museum, is: museum, area: Pasir Panjang, at: [1.3014, 103.7736], fame: 2, minutes: 90, tags: [science, animals], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", kids: great,
      why: "Sauropods and a local sperm whale", about: "The university's collection of regional wildlife, in a building like a mossy boulder." }
  - { name: Jurong Lake Gardens, aka: [Chinese Garden], is: garden, area: Jurong, at: [1.3385, 103.7300], fame: 2, minutes: 100, tags: [nature], setting: outdoor, price: 0, hours: "06:00-22:00", kids: great,
      why: "Pagodas, lilies and wild otters", about: "Chinese and Japanese gardens on islands, with a large adventure playground on the shore." }
  - { name: Kong Meng San Phor Kark See Monastery, aka: [Bright Hill Temple], is: temple, area: Thomson, at: [1.3614, 103.8360], fame: 1, minutes: 60, tags: [religion, architecture], setting: mixed, price: 0, hours: "08:30-16:00", kids: dull,
      why: "The largest monastery on the island", about: "A hillside of prayer halls and stupas with a bronze Buddha nearly 14 metres high." }
  - { name: Former Ford Factory, is: museum, area: Bukit Timah, at: [1.3528, 103.7688], fame: 1, minutes: 75, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 09:00-17:30", kids: dull,
      why: "The room where Britain surrendered", about: "Recorded memories of the occupation, in the car plant where Percival signed in 1942." }
  - { name: Kranji War Memorial, is: landmark, area: Kranji, at: [1.4194, 103.7573], fame: 1, minutes: 40, tags: [history], setting: outdoor, price: 0, hours: "08:00-18:00", kids: dull,
      why: "24,000 names with no known grave", about: "Commonwealth headstones climb a quiet slope near where Japanese troops landed." }
  - { name: Mustafa Centre, is: shop, area: Little India, at: [1.3099, 103.8554], fame: 2, minutes: 45, tags: [shopping, local-life], setting: indoor, price: 0, hours: "09:30-23:30",
      why: "Gold, mangoes and suitcases", about: "A crammed department store that sprawls across two blocks." }
  - { name: Kwan Im Thong Hood Cho Temple, is: temple, area: Kampong Glam, at: [1.3008, 103.8530], fame: 1, minutes: 25, tags: [religion, local-life], setting: mixed, price: 0, hours: "07:00-18:00",
      why: "The rattle of fortune sticks", about: "Worshippers of Guanyin on Waterloo Street often light incense at the Hindu temple next door too." }
  - { name: Red Dot Design Museum, is: museum, area: Marina Bay, at: [1.2801, 103.8563], fame: 1, minutes: 50, tags: [art, shopping], setting: indoor, price: 1, hours: "11:00-19:00",
      why: "Prize-winning everyday objects", about: "A glass pavilion of product concepts and a shop on the bay promenade." }
eateries:
  - { name: Maxwell Food Centre, aka: [Tian Tian Chicken Rice], area: Chinatown, at: [1.2803, 103.8448], cuisine: [hawker], price: 1, serves: [lunch, dinner], hours: "08:00-21:00", kids: great,
      why: "Rival chicken-rice stalls", tip: "A packet of tissues on a seat means that it is taken. Tian Tian shuts on Mondays." }
  - { name: Chinatown Complex Food Centre, area: Chinatown, at: [1.2823, 103.8431], cuisine: [hawker], price: 1, serves: [breakfast, lunch, dinner], hours: "08:00-21:00", why: "Claypot rice among 200 stalls" }
  - { name: Ya Kun Kaya Toast at Far East Square, area: Chinatown, at: [1.2835, 103.8479], cuisine: [cafe], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "Mo-Sa 07:30-14:30", why: "Toast, soft eggs and kopi" }
  - { name: The Blue Ginger, area: Chinatown, at: [1.2776, 103.8437], cuisine: [peranakan], price: 3, serves: [lunch, dinner], hours: "12:00-15:00,18:30-22:30", book: advised, why: "Chicken with black keluak nuts" }
  - { name: Song Fa Bak Kut Teh, area: The Quays, at: [1.2890, 103.8477], cuisine: [teochew], price: 2, serves: [lunch, dinner], hours: "10:30-21:00", why: "Rib soup, topped up without asking" }
  - { name: Jumbo Seafood Riverside Point, area: The Quays, at: [1.2893, 103.8444], cuisine: [seafood, singaporean], price: 4, serves: [lunch, dinner], hours: "11:30-14:30,17:30-22:30", book: advised, why: "Chilli crab beside the river" }
  - { name: National Kitchen by Violet Oon, area: Civic District, at: [1.2906, 103.8520], cuisine: [peranakan], price: 3, serves: [lunch, dinner], hours: "12:00-15:00,18:00-22:30", book: advised, why: "Dry laksa inside the old City Hall" }
  - { name: Chin Chin Eating House, area: Civic District, at: [1.2965, 103.8549], cuisine: [hainanese], price: 1, serves: [lunch, dinner], hours: "11:30-15:00,17:30-20:30", why: "Hainanese pork chops on Purvis Street" }
  - { name: Singapore Zam Zam, area: Kampong Glam, at: [1.3022, 103.8585], cuisine: [indian-muslim], price: 1, serves: [lunch, dinner], diets: [halal], hours: "07:00-23:00", why: "Mutton murtabak since 1908" }
  - { name: Hjh Maimunah, area: Kampong Glam, at: [1.3038, 103.8586], cuisine: [malay], price: 1, serves: [lunch], diets: [halal], hours: "Mo-Sa 08:00-19:00", why: "Point at rendang and grilled fish" }
  - { name: Komala Vilas, area: Little India, at: [1.3070, 103.8519], cuisine: [south-indian], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "07:00-22:30", why: "Dosas and rice meals since 1947" }
  - { name: The Banana Leaf Apolo, area: Little India, at: [1.3083, 103.8504], cuisine: [indian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "10:30-22:30", why: "Fish-head curry on Race Course Road" }
  - { name: Makansutra Gluttons Bay, area: Marina Bay, at: [1.2897, 103.8567], cuisine: [hawker], price: 2, serves: [dinner], hours: "Tu-Su 17:00-23:00", why: "Sambal stingray in the open air" }
  - { name: Din Tai Fung at Marina Bay Sands, area: Marina Bay, at: [1.2845, 103.8592], cuisine: [taiwanese, dumplings], price: 2, serves: [lunch, dinner], hours: "11:30-21:00", kids: great, why: "Soup dumplings near the gardens" }
  - { name: Newton Food Centre, area: Orchard, at: [1.3120, 103.8395], cuisine: [hawker], price: 2, serves: [lunch, dinner], hours: "12:00-24:00", why: "Oyster omelettes until late", tip: "Confirm the price of seafood sold by weight." }
  - { name: "Samy's Curry", area: Orchard, at: [1.3040, 103.8097], cuisine: [south-indian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "We-Mo 11:00-15:00,18:00-22:00", why: "Masala chicken in a Dempsey barracks" }
  - { name: 328 Katong Laksa, area: Katong, at: [1.3050, 103.9032], cuisine: [peranakan, noodles], price: 1, serves: [lunch, dinner], hours: "10:00-21:00", why: "Noodles cut short for the spoon" }
  - { name: Old Airport Road Food Centre, area: Katong, at: [1.3082, 103.8858], cuisine: [hawker], price: 1, serves: [lunch, dinner], hours: "09:00-21:30", why: "Hokkien mee from veteran hawkers" }
  - { name: Tiong Bahru Market, area: Chinatown, at: [1.2850, 103.8324], cuisine: [hawker], price: 1, serves: [breakfast, lunch], hours: "07:00-15:00", why: "Steamed rice cakes with radish" }
  - { name: Coastes, area: Sentosa, at: [1.2530, 103.8152], cuisine: [western], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "09:00-21:00", kids: great, why: "Fish and chips on Siloso's sand" }
dayTrips:
  - { name: Pulau Ubin, at: [1.4044, 103.9700], by: ferry, minutes: 70, around: taxi,
      how: "Take a taxi to Changi Point, where bumboats leave when full. Bring cash for the boat and for a bicycle or van.", about: "An island of tin-roofed houses and flooded quarries that development passed by.",
      sights: [
        { name: Chek Jawa Wetlands, aka: [Chek Jawa], is: nature, at: [1.4090, 103.9905], fame: 3, minutes: 100, tags: [nature, animals], setting: outdoor, price: 0, hours: "08:30-18:00", kids: great,
          why: "Fiddler crabs below a boardwalk", about: "Mangrove, seagrass and rocky shore meet at the eastern tip, best seen at low tide." },
        { name: Ubin village and Pekan Quarry, is: quarter, at: [1.4028, 103.9697], fame: 3, minutes: 60, tags: [local-life, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "A kampong with hornbills overhead", about: "Provision shops and an opera stage by the jetty, a short walk from a lake of herons." } ] }
  - { name: Southern Islands, at: [1.2220, 103.8530], by: ferry, minutes: 65, around: ferry,
      how: "Book a ferry from Marina South Pier, note the last boat back and bring lunch.", about: "Quiet islets with swimming lagoons half an hour off the business district.",
      sights: [
        { name: Lazarus Island, is: beach, at: [1.2245, 103.8545], fame: 3, minutes: 120, tags: [beach, nature], setting: outdoor, price: 0, hours: "09:30-17:00", kids: great,
          why: "The emptiest sand in Singapore", about: "A curved bay with no lifeguard, reached on foot over a causeway from the St John's jetty." },
        { name: "St John's Island", is: nature, at: [1.2195, 103.8480], fame: 2, minutes: 60, tags: [history, nature], setting: outdoor, price: 0, hours: "09:30-17:00",
          why: "A former quarantine station", about: "A signed trail passes old camp buildings, mangroves and many cats." },
        { name: Kusu Island, is: temple, at: [1.2233, 103.8608], fame: 2, minutes: 60, tags: [religion, animals], setting: outdoor, price: 0, hours: "10:00-16:00",
          why: "Tortoises and a pilgrims' temple", about: "Legend says that a turtle became this islet to save two shipwrecked sailors." } ] }
  - { name: Johor Bahru, aka: [JB], at: [1.4600, 103.7630], by: bus, minutes: 100, around: taxi,
      how: "Buses cross the Causeway from Queen Street. Take your passport, file both countries' arrival cards and avoid weekends.", about: "Malaysia's border city has an old Chinese quarter and, to the west, Legoland.",
      sights: [
        { name: Jalan Tan Hiok Nee, is: quarter, at: [1.4566, 103.7642], fame: 3, minutes: 75, tags: [food, history, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "Coffee shops and wood-fired bakeries", about: "The old town's main street, known for banana cake from the Hiap Joo oven." },
        { name: Johor Bahru Old Chinese Temple, is: temple, at: [1.4607, 103.7630], fame: 2, minutes: 25, tags: [religion, history], setting: mixed, price: 0, hours: "08:00-17:00",
          why: "Five gods for five dialect groups", about: "A low 19th-century temple hemmed in by office blocks." },
        { name: Arulmigu Sri Rajakaliamman Glass Temple, is: temple, at: [1.4690, 103.7595], fame: 2, minutes: 35, tags: [religion, art], setting: indoor, price: 1, hours: "Tu-Su 13:00-17:00",
          why: "A shrine lined with coloured glass", about: "Some 300,000 pieces of mirror mosaic cover the walls and columns of this Hindu temple." } ],
      eateries: [ { name: Restoran Hua Mui, at: [1.4574, 103.7641], cuisine: [hainanese], price: 1, serves: [breakfast, lunch], hours: "08:30-17:00", why: "Chicken chop on Jalan Trus" } ] }
