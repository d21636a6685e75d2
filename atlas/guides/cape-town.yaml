name: Cape Town
aka: [Kaapstad, iKapa, Kapstadt]
depth: full
country: ZA
region: africa
timeZone: Africa/Johannesburg
at: [-33.9220, 18.4185]
categories: [city, adventure, beach]
tagline: A mountain with a city round its feet
expect: >-
  Cape Town wraps round a national park, with beaches, vineyards and penguins inside the city limits.
  The divisions of apartheid remain plain to see, and street crime is real: ride after dark, hike in a group and enter townships only with a guide.
  Wind can stop the cable car and the Robben Island ferry, so try both early in your stay.
  Summer runs from December to March, and the Atlantic is always cold.
highlights:
  - The top of Table Mountain on a still morning
  - Mandela's cell on Robben Island
  - Penguins among the boulders at Simon's Town
  - Proteas and picnics at Kirstenbosch
  - The cliff road over Chapman's Peak
bestMonths: [1, 2, 3, 4, 10, 11, 12]
nights: [4, 7]
climate:
  highC: [27, 27, 26, 24, 21, 19, 18, 18, 20, 22, 24, 26]
  lowC: [17, 17, 15, 13, 10, 8, 7, 8, 9, 11, 13, 16]
  rainDays: [2, 2, 3, 5, 8, 10, 10, 10, 7, 5, 4, 3]
closingDays: Dec 25 off
transport:
  mode: taxi
  kmh: 28
  accessMinutes: 8
  advice: >-
    App taxis are cheap and the usual way to get about, even for short hops at night. MyCiTi buses serve the centre and the
    Atlantic beaches with a stored-value card. Hire a car for the peninsula and the winelands, drive on the left,
    keep to main roads and leave nothing on the seats.
  links:
    - [Table Mountain, City Bowl, taxi, 20]
    - [Table Mountain, Camps Bay, taxi, 15]
    - [Table Mountain, Sea Point, taxi, 22]
    - [Table Mountain, Waterfront, taxi, 25]
    - [Camps Bay, City Bowl, taxi, 22]
    - [Waterfront, City Bowl, taxi, 15]
    - [Woodstock, City Bowl, taxi, 15]
    - [Newlands, Camps Bay, taxi, 40]
    - [Newlands, Table Mountain, taxi, 35]
    - [Constantia, Camps Bay, taxi, 40]
areas:
  - { name: City Bowl, aka: [City Centre, CBD, Gardens], at: [-33.9250, 18.4180], stay: true,
      about: "The colonial core and the restaurant streets that climb from it." }
  - { name: Waterfront, aka: [V&A Waterfront], at: [-33.9055, 18.4200], stay: true,
      about: "A patrolled harbour precinct where it is easy to walk at night." }
  - { name: Sea Point, aka: [Green Point, Mouille Point], at: [-33.9110, 18.3930], stay: true,
      about: "Apartment blocks along a breezy ocean promenade." }
  - { name: Table Mountain, aka: [Kloof Nek], at: [-33.9400, 18.4000],
      about: "The pass from which roads lead to the cableway, Lion's Head and Signal Hill." }
  - { name: Camps Bay, aka: [Clifton], at: [-33.9500, 18.3780], stay: true,
      about: "Costly houses and white sand under the Twelve Apostles." }
  - { name: Woodstock, at: [-33.9275, 18.4530],
      about: "Old factories turned into studios, best reached door to door." }
  - { name: Newlands, at: [-33.9850, 18.4350],
      about: "The wet, forested side of the mountain." }
  - { name: Constantia, at: [-34.0250, 18.4200],
      about: "The oldest vineyards in the country, now among the suburbs." }
  - { name: False Bay, aka: [Muizenberg, Kalk Bay], at: [-34.1180, 18.4600],
      about: "Seaside villages on the warmer coast." }
  - { name: Steenberg, aka: [Tokai], at: [-34.0760, 18.4280],
      about: "The southern end of the Constantia valley." }
  - { name: Hout Bay, at: [-34.0550, 18.3550],
      about: "A fishing harbour in a ring of mountains." }
  - { name: Langa, at: [-33.9440, 18.5280],
      about: "The city's oldest surviving township, laid out in the 1920s." }
  - { name: Blouberg, at: [-33.8000, 18.4600],
      about: "A windy shore on the far side of Table Bay." }
hubs:
  - { name: Cape Town International Airport, is: airport, code: CPT, at: [-33.9695, 18.5970], by: taxi, minutes: 35,
      how: "Use an app taxi or a booked transfer. If driving, stay on the N2 and ignore suggested short cuts." }
  - { name: Cape Town coach terminal, is: coach, at: [-33.9215, 18.4265], by: taxi, minutes: 10,
      how: "Long-distance coaches stop beside the railway station; take a taxi instead of walking with luggage." }
dishes:
  - { name: bobotie, for: meal, about: "Curried mince with raisins baked under egg custard, served with yellow rice." }
  - { name: a braai, for: meal, about: "Chops and coiled boerewors sausage cooked over wood." }
  - { name: snoek and chips, for: meal, about: "An oily, bony local fish, fried or grilled with apricot jam." }
  - { name: a Gatsby, for: meal, about: "A loaf-length roll of chips and masala steak, meant for four." }
  - { name: koesisters, for: snack, diets: [vegetarian], about: "Spiced doughnuts in syrup and coconut, a Sunday habit in the Bo-Kaap." }
  - { name: chenin blanc, for: drink, about: "The Cape's most planted grape, often from old bush vines." }
sights:
  - { name: Table Mountain cableway, aka: [Table Mountain, Table Mountain Aerial Cableway], is: viewpoint, area: Table Mountain, at: [-33.9481, 18.4030], fame: 5, minutes: 165, tags: [views, nature], setting: outdoor, price: 2, hours: "08:30-17:00; Nov-Mar 08:00-19:30; Jul 20-Aug 10 off", best: morning, kids: great, daylight: true, everyDay: true, book: advised,
      why: "A revolving car to the flat summit", about: "Level paths cross the plateau a kilometre above the sea, among fynbos and sunbathing dassies.", tip: "Check that it is running before you leave. It also stops for maintenance each winter, on varying dates." }
  - { name: Robben Island, aka: [Nelson Mandela Gateway, Robben Island Museum], is: museum, area: Waterfront, at: [-33.9066, 18.4225], fame: 5, minutes: 225, tags: [history], setting: mixed, price: 3, hours: "09:00-12:45,13:00-16:45; Oct-Mar 11:00-14:45,15:00-18:45", book: required,
      why: "Where Mandela spent eighteen years", about: "A ferry from the Clock Tower leads to a bus tour and a walk through the cells, often with a former prisoner.", tip: "Boats leave at fixed times, usually 09:00, 11:00 and 13:00, and 15:00 in summer. Come half an hour early with ID." }
  - { name: Kirstenbosch, aka: [Kirstenbosch National Botanical Garden], is: garden, area: Newlands, at: [-33.9890, 18.4325], fame: 5, minutes: 150, tags: [nature, views], setting: outdoor, price: 2, hours: "08:00-18:00; Sep-Mar 08:00-19:00", kids: great, everyDay: true,
      why: "Cape flora against the cliffs", about: "Lawns, ancient cycads and a treetop walkway merge into the mountain forest." }
  - { name: V&A Waterfront, aka: [Victoria & Alfred Waterfront], is: quarter, area: Waterfront, at: [-33.9050, 18.4205], fame: 4, minutes: 90, tags: [shopping, views, food], setting: mixed, price: 0, hours: "09:00-22:00", best: evening, kids: great, everyDay: true,
      why: "Seals, buskers and working docks", about: "Victorian basins are lined with shops and restaurants, and trawlers still come in for repair." }
  - { name: Bo-Kaap, aka: [Malay Quarter], is: quarter, area: City Bowl, at: [-33.9212, 18.4148], fame: 4, minutes: 50, tags: [history, architecture, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate,
      why: "Bright houses and the first mosque", about: "Descendants of people enslaved in Asia and East Africa have lived on these cobbled slopes for two centuries." }
  - { name: District Six Museum, is: museum, area: City Bowl, at: [-33.9278, 18.4237], fame: 4, minutes: 70, tags: [history], setting: indoor, price: 1, hours: "Mo-Sa 09:00-16:00",
      why: "A neighbourhood that apartheid razed", about: "Street signs and a floor map recall the 60,000 people removed, and some of them act as guides." }
  - { name: Zeitz MOCAA, aka: [Zeitz Museum of Contemporary Art Africa], is: gallery, area: Waterfront, at: [-33.9084, 18.4230], fame: 4, minutes: 100, tags: [art, architecture], setting: indoor, price: 2, hours: "10:00-18:00",
      why: "African art in a hollowed grain silo", about: "Thomas Heatherwick carved an atrium out of the concrete tubes to make room for recent work from across the continent." }
  - { name: Camps Bay Beach, is: beach, area: Camps Bay, at: [-33.9510, 18.3775], fame: 4, minutes: 110, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Palms, peaks and icy surf", about: "A wide beach faces a strip of bars, with a safer tidal pool at the southern end." }
  - { name: Lion's Head, is: hike, area: Table Mountain, at: [-33.9370, 18.3948], fame: 4, minutes: 170, tags: [adventure, views, nature], setting: outdoor, price: 0, hours: "24/7", best: morning, effort: hard, kids: no,
      why: "A spiral climb with ladders", about: "The path circles the cone to 669 metres, with exposed scrambling near the top.", tip: "Go in a group at busy times, and never in strong wind or rain." }
  - { name: Chapman's Peak Drive, is: viewpoint, area: Hout Bay, at: [-34.0750, 18.3620], fame: 4, minutes: 55, tags: [views, nature], setting: outdoor, price: 1, hours: "07:00-18:00; Oct-Mar 06:00-20:00", best: afternoon, daylight: true, everyDay: true,
      why: "A road cut into a sea cliff", about: "The toll road has 114 bends and many lay-bys, and closes after rockfalls or storms." }
  - { name: Groot Constantia, is: activity, area: Constantia, at: [-34.0305, 18.4190], fame: 4, minutes: 120, tags: [food, history], setting: mixed, price: 1, hours: "10:00-17:00", best: afternoon,
      why: "Tastings on a wine farm of 1685", about: "A gabled manor and cellar, built on slave labour, made the sweet wine sent to Napoleon in exile." }
  - { name: Signal Hill, is: viewpoint, area: Table Mountain, at: [-33.9177, 18.4028], fame: 3, minutes: 45, tags: [views], setting: outdoor, price: 0, hours: "07:00-21:00", best: sunset, everyDay: true,
      why: "A sunset you can drive to", about: "Paragliders launch from the slope over Sea Point.", tip: "Stay near the crowd at the car park and leave when it does." }
  - { name: Sea Point Promenade, is: park, area: Sea Point, at: [-33.9135, 18.3875], fame: 3, minutes: 60, tags: [local-life, views], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Where the whole city takes the air", about: "Lawns and playgrounds follow the sea wall to a saltwater swimming pool." }
  - { name: Clifton Fourth Beach, aka: [Clifton], is: beach, area: Camps Bay, at: [-33.9408, 18.3750], fame: 3, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "24/7", best: afternoon, effort: moderate,
      why: "The cove that escapes the wind", about: "Stairs drop between bungalows to white sand enclosed by granite boulders." }
  - { name: Company's Garden, is: garden, area: City Bowl, at: [-33.9275, 18.4170], fame: 3, minutes: 45, tags: [history, nature], setting: outdoor, price: 0, hours: "07:30-18:00", everyDay: true,
      why: "The vegetable plot that began the city", about: "The Dutch planted it in 1652 to supply their ships, and tame squirrels now run it." }
  - { name: Castle of Good Hope, is: castle, area: City Bowl, at: [-33.9255, 18.4270], fame: 3, minutes: 80, tags: [history], setting: mixed, price: 1, hours: "09:00-16:00; Jan 1 off",
      why: "The Dutch company's five-pointed fort", about: "Finished in 1679 on what was then the shore, it keeps its governor's rooms and its dungeon." }
  - { name: Two Oceans Aquarium, is: aquarium, area: Waterfront, at: [-33.9080, 18.4177], fame: 3, minutes: 100, tags: [animals, science], setting: indoor, price: 2, hours: "09:30-18:00", kids: great, everyDay: true,
      why: "A swaying kelp forest behind glass", about: "Ragged-tooth sharks, rescued turtles and rockhopper penguins represent the cold and warm coasts." }
  - { name: Oranjezicht City Farm Market, aka: [OZCF Market], is: market, area: Waterfront, at: [-33.9010, 18.4170], fame: 3, minutes: 75, tags: [food, local-life], setting: mixed, price: 0, hours: "Sa,Su 09:00-14:00", best: morning,
      why: "Weekend breakfast among the growers", about: "Farm produce and dozens of cooks gather under one roof at Granger Bay." }
  - { name: Neighbourgoods Market, aka: [Old Biscuit Mill], is: market, area: Woodstock, at: [-33.9275, 18.4575], fame: 3, minutes: 80, tags: [food, shopping], setting: mixed, price: 0, hours: "Sa 09:00-16:00; Su 10:00-16:00", best: morning,
      why: "Street food in a biscuit factory", about: "Local designers and DJs share the yard with the food stalls." }
  - { name: Muizenberg Beach, aka: [Surfers Corner], is: beach, area: False Bay, at: [-34.1082, 18.4712], fame: 3, minutes: 130, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Learn to surf by the painted huts", about: "Long, gentle waves and several surf schools make this the place for a first lesson.", tip: "Shark spotters fly flags, and a siren means leave the water." }
  - { name: Kalk Bay harbour, aka: [Kalk Bay], is: quarter, area: False Bay, at: [-34.1282, 18.4492], fame: 3, minutes: 70, tags: [local-life, shopping, animals], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Wooden boats and junk shops", about: "Seals wait for scraps at the fish tables below a street of bookshops and antiques; keep well clear of them." }
  - { name: Slave Lodge, aka: [Iziko Slave Lodge], is: museum, area: City Bowl, at: [-33.9250, 18.4205], fame: 3, minutes: 60, tags: [history], setting: indoor, price: 1, hours: "Mo-Sa 09:00-16:00", kids: dull,
      why: "The people who built the colony", about: "The Dutch East India Company confined hundreds at a time in this building." }
  - { name: South African Museum, aka: [Iziko South African Museum], is: museum, area: City Bowl, at: [-33.9289, 18.4149], fame: 2, minutes: 85, tags: [science, history], setting: indoor, price: 1, hours: "09:00-16:00", kids: great,
      why: "Whale skeletons and San rock art", about: "The natural history collection includes reptiles from the Karoo older than the dinosaurs." }
  - { name: South African National Gallery, is: gallery, area: City Bowl, at: [-33.9290, 18.4172], fame: 2, minutes: 55, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 09:00-16:00",
      why: "Beadwork, portraits and protest art", about: "A small national collection is rehung often in a white building beside the gardens." }
  - { name: Norval Foundation, is: gallery, area: Steenberg, at: [-34.0790, 18.4290], fame: 2, minutes: 80, tags: [art, nature], setting: mixed, price: 2, hours: "Mo,We-Sa 09:00-17:00; Su 10:00-16:00",
      why: "Sculpture beside a toad wetland", about: "A private museum of 20th-century and new African art at the foot of the Steenberg." }
  - { name: Greenmarket Square, is: market, area: City Bowl, at: [-33.9223, 18.4200], fame: 2, minutes: 35, tags: [shopping], setting: outdoor, price: 0, hours: "Mo-Sa 09:00-16:00",
      why: "Masks and cloth from all over Africa", about: "Traders expect haggling on a cobbled square surrounded by art deco offices." }
  - { name: The Watershed, is: shop, area: Waterfront, at: [-33.9070, 18.4187], fame: 2, minutes: 45, tags: [shopping, art], setting: indoor, price: 0, hours: "10:00-18:00",
      why: "Souvenirs made in the country", about: "A dockside shed holds well over a hundred stalls of ceramics, leather and textiles." }
  - { name: Green Point Park, aka: [Green Point Urban Park], is: park, area: Sea Point, at: [-33.9040, 18.4020], fame: 2, minutes: 55, tags: [nature], setting: outdoor, price: 0, hours: "07:00-19:00", kids: great, everyDay: true,
      why: "Fenced playgrounds and fynbos beds", about: "A well-kept park of ponds lies between the stadium and the striped lighthouse." }
  - { name: Duiker Island boat trip, aka: [Seal Island cruise], is: boat, area: Hout Bay, at: [-34.0500, 18.3460], fame: 3, minutes: 60, tags: [animals, views], setting: outdoor, price: 1, hours: "08:45-12:00", best: morning, kids: great,
      why: "Thousands of fur seals on a rock", about: "Launches make a short, bouncy run from Hout Bay harbour under the Sentinel." }
  - { name: Bay Harbour Market, is: market, area: Hout Bay, at: [-34.0550, 18.3475], fame: 2, minutes: 65, tags: [food, music, shopping], setting: indoor, price: 0, hours: "Fr 17:00-21:00; Sa,Su 09:30-16:00",
      why: "Bands and stalls in a fish factory", about: "Crafts and cooked food fill a shed that has fires going in winter." }
  - { name: Langa walking tour, aka: [Guga S'thebe], is: activity, area: Langa, at: [-33.9440, 18.5225], fame: 3, minutes: 150, tags: [history, local-life, art], setting: mixed, price: 3, hours: "Mo-Sa 09:00-16:00", book: required,
      why: "A township shown by its residents", about: "Walks from the Guga S'thebe arts centre take in the pass office and the migrant workers' hostels.", tip: "Book a guide who lives here and arranges your transport both ways." }
  - { name: Table Bay sunset cruise, is: boat, area: Waterfront, at: [-33.9043, 18.4218], fame: 3, minutes: 100, tags: [views], setting: outdoor, price: 3, hours: "17:00-19:00; Oct-Mar 18:00-20:30", best: sunset, book: advised,
      why: "The mountain as sailors first saw it", about: "Catamarans leave Quay 5 and sometimes meet dolphins off Mouille Point." }
  - { name: Sea kayaking at Three Anchor Bay, is: activity, area: Sea Point, at: [-33.9062, 18.3978], fame: 2, minutes: 120, tags: [adventure, animals], setting: outdoor, price: 3, hours: "07:00-12:00", best: morning, effort: moderate, book: required, daylight: true,
      why: "Paddle among small dolphins", about: "Guided trips in stable double kayaks go out on calm mornings." }
  - { name: Bloubergstrand, is: beach, area: Blouberg, at: [-33.7990, 18.4570], fame: 2, minutes: 70, tags: [views, beach, sport], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The flat-topped view, with kitesurfers", about: "From here Table Mountain really does look like a table." }
  - { name: Gold Restaurant drum show, is: show, area: City Bowl, at: [-33.9128, 18.4178], fame: 2, minutes: 150, tags: [music, food], setting: indoor, price: 3, hours: "18:30-21:00", best: evening, book: required, kids: great,
      why: "Djembes, dancers and Mali puppets", about: "Performers move between the tables during a long set menu of dishes from across Africa." }
  - { name: The Gin Bar, is: nightlife, area: City Bowl, at: [-33.9222, 18.4165], fame: 2, minutes: 70, tags: [nightlife], setting: mixed, price: 1, hours: "Mo-Sa 17:00-24:00", best: evening, kids: no,
      why: "Fynbos gin behind a chocolate shop", about: "A courtyard off Wale Street that once belonged to an undertaker." }
eateries:
  - { name: Biesmiellah, area: City Bowl, at: [-33.9203, 18.4130], cuisine: [cape-malay], price: 1, serves: [lunch, dinner], diets: [halal], hours: "Mo-Sa 12:00-21:00; Fr 14:00-21:00",
      why: "Denningvleis and roti, with no alcohol" }
  - { name: Bo-Kaap Kombuis, area: City Bowl, at: [-33.9200, 18.4108], cuisine: [cape-malay], price: 2, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "Tu-Sa 12:00-16:00,18:00-21:30; Su 12:00-15:00",
      why: "Curries with a mountain window" }
  - { name: Eastern Food Bazaar, area: City Bowl, at: [-33.9243, 18.4222], cuisine: [indian], price: 1, serves: [lunch], diets: [halal, vegetarian], hours: "11:00-20:00; Fr 14:00-20:00",
      why: "Bunny chow and dosas in an arcade" }
  - { name: Truth Coffee, area: City Bowl, at: [-33.9282, 18.4228], cuisine: [cafe], price: 2, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "08:00-16:00",
      why: "A roastery dressed in pipes and cogs" }
  - { name: Kloof Street House, area: City Bowl, at: [-33.9287, 18.4118], cuisine: [international], price: 3, serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "12:00-23:00; Mo 17:00-23:00", book: advised,
      why: "A Victorian villa with a lamplit garden" }
  - { name: Fyn, area: City Bowl, at: [-33.9248, 18.4218], cuisine: [fine-dining], price: 4, serves: [lunch, dinner], hours: "Tu-Sa 12:00-14:00,18:00-21:30", book: required, kids: no,
      why: "Cape produce by Japanese rules" }
  - { name: Mama Africa, area: City Bowl, at: [-33.9248, 18.4165], cuisine: [african], price: 2, serves: [dinner], hours: "Tu-Sa 18:00-23:00", book: advised,
      why: "Game skewers and a marimba band" }
  - { name: Willoughby & Co, area: Waterfront, at: [-33.9035, 18.4210], cuisine: [seafood, sushi], price: 3, serves: [lunch, dinner], hours: "12:00-21:30",
      why: "Fish good enough to queue in a mall for" }
  - { name: Den Anker, area: Waterfront, at: [-33.9055, 18.4218], cuisine: [belgian], price: 3, serves: [lunch, dinner], hours: "11:00-22:00",
      why: "Mussels on the pierhead" }
  - { name: Quay Four, area: Waterfront, at: [-33.9048, 18.4213], cuisine: [seafood, pub], price: 2, serves: [lunch, dinner, drinks], hours: "11:00-23:00", kids: great,
      why: "Hake served in the pan on a deck" }
  - { name: Mojo Market, area: Sea Point, at: [-33.9205, 18.3842], cuisine: [food-hall], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "10:00-22:30", kids: great,
      why: "Thirty counters and nightly music" }
  - { name: Codfather, area: Camps Bay, at: [-33.9510, 18.3795], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", book: advised,
      why: "Pick your fish from the ice" }
  - { name: The Pot Luck Club, area: Woodstock, at: [-33.9276, 18.4572], cuisine: [small-plates], price: 4, serves: [lunch, dinner], hours: "Mo-Sa 12:30-14:30,18:00-22:00", book: required, kids: dull,
      why: "Sharing plates on top of a silo" }
  - { name: Jonkershuis, area: Constantia, at: [-34.0298, 18.4192], cuisine: [south-african, cape-malay], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "09:00-17:00", kids: great,
      why: "Bobotie under the estate's oaks" }
  - { name: Kirstenbosch Tea Room, area: Newlands, at: [-33.9870, 18.4315], cuisine: [cafe], price: 2, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "08:30-16:30",
      why: "Scones and pickled fish at Gate 2" }
  - { name: Kalky's, area: False Bay, at: [-34.1288, 18.4490], cuisine: [fish-and-chips], price: 1, serves: [lunch], hours: "10:00-18:00", kids: great,
      why: "Fried snoek at plastic tables" }
  - { name: Olympia Café, area: False Bay, at: [-34.1278, 18.4482], cuisine: [cafe, mediterranean], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "07:00-16:00",
      why: "Scuffed walls and very good bread" }
  - { name: Fish on the Rocks, area: Hout Bay, at: [-34.0556, 18.3480], cuisine: [fish-and-chips], price: 1, serves: [lunch], hours: "10:00-18:00",
      why: "Calamari at the end of the harbour road" }
dayTrips:
  - name: Cape Peninsula
    aka: [Cape Point, Simon's Town]
    at: [-34.1935, 18.4350]
    by: car
    minutes: 60
    around: car
    how: "Drive down the False Bay side through Simon's Town and come back over Chapman's Peak."
    about: "Penguins, heath and sea cliffs at the south-western tip of Africa."
    sights:
      - { name: Boulders Beach, aka: [Boulders Penguin Colony], is: nature, at: [-34.1965, 18.4510], fame: 5, minutes: 75, tags: [animals, beach], setting: outdoor, price: 2, hours: "08:00-17:00", kids: great, everyDay: true,
          why: "Wild penguins at arm's length", about: "Boardwalks cross a colony of endangered African penguins, next to a sheltered swimming cove." }
      - { name: Cape Point, is: viewpoint, at: [-34.3535, 18.4880], fame: 5, minutes: 100, tags: [views, nature], setting: outdoor, price: 3, hours: "07:00-17:00", effort: moderate, everyDay: true,
          why: "A lighthouse on the last cliff", about: "Steps or a funicular climb to the old light, 238 metres above the swell.", tip: "Baboons open car doors, so lock up and carry no visible food." }
      - { name: Cape of Good Hope, is: nature, at: [-34.3568, 18.4740], fame: 4, minutes: 35, tags: [nature, history], setting: outdoor, price: 0, hours: "07:00-17:00", everyDay: true,
          why: "The corner the spice ships turned", about: "Ostriches graze by the shore road to the signboard, inside the same reserve as Cape Point." }
    eateries:
      - { name: Seaforth Restaurant, at: [-34.1935, 18.4465], cuisine: [seafood], price: 2, serves: [lunch], hours: "11:00-17:00",
          why: "Line fish a stroll from the penguins" }
  - name: Stellenbosch
    at: [-33.9370, 18.8600]
    by: car
    minutes: 55
    around: car
    how: "It is 50 kilometres by the N1 or N2; hire a driver if everyone means to taste."
    about: "A university town of oaks and white gables, ringed by wine farms."
    sights:
      - { name: Dorp Street, is: quarter, at: [-33.9392, 18.8580], fame: 3, minutes: 60, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "Cape Dutch fronts and water furrows", about: "The old wagon road leads up to the cafés and galleries of Church Street." }
      - { name: Stellenbosch Village Museum, is: museum, at: [-33.9375, 18.8627], fame: 2, minutes: 55, tags: [history], setting: indoor, price: 1, hours: "Mo-Sa 09:00-16:00; Su 10:00-13:00",
          why: "Four houses, from 1709 to 1850", about: "Each is furnished for its period, with gardens to match." }
      - { name: Spier Wine Farm, aka: [Spier], is: activity, at: [-33.9745, 18.7830], fame: 3, minutes: 120, tags: [food, nature], setting: mixed, price: 1, hours: "10:00-16:30", kids: great,
          why: "Wine for adults, grape juice for children", about: "An estate of 1692 with lawns, outdoor art and picnics by a dam." }
  - name: Franschhoek
    at: [-33.9110, 19.1200]
    by: car
    minutes: 70
    around: car
    how: "Follow the N1 and the R45, or book a transfer together with the wine tram."
    about: "A mountain valley settled by Huguenots in 1688."
    sights:
      - { name: Franschhoek Wine Tram, is: ride, at: [-33.9080, 19.1170], fame: 4, minutes: 270, tags: [food, views], setting: mixed, price: 2, hours: "09:30-17:30", book: required, kids: dull,
          why: "Estate to estate with nobody driving", about: "Open-sided trams and buses loop round the farms, where tastings and lunch are paid separately." }
      - { name: Huguenot Monument, is: landmark, at: [-33.9150, 19.1235], fame: 2, minutes: 30, tags: [history], setting: outdoor, price: 1, hours: "09:00-17:00",
          why: "Three arches for the French refugees", about: "The memorial closes the main street, with a rose garden and the pass behind it." }
