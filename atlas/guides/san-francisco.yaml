name: San Francisco
aka: [SF, San Fran]
depth: full
country: US
region: north-america
timeZone: America/Los_Angeles
at: [37.7880, -122.4075]
categories: [city]
tagline: Fog, steep streets and a red bridge
expect: >-
  San Francisco packs wooden Victorian neighbourhoods onto forty-odd hills, with water on three sides and a view at most corners.
  Summer is cold and foggy, and the warm months are September and October, so always carry a jacket. Prices are among the highest in the country.
  Drug use and homelessness are stark in the Tenderloin and around Sixth Street, and anything left in a car may be stolen.
highlights: [Walking onto the Golden Gate Bridge, The cell blocks of Alcatraz, Hanging off a cable car, A burrito and murals in the Mission, Redwoods at Muir Woods]
bestMonths: [4, 5, 9, 10]
nights: [3, 6]
climate:
  highC: [14, 16, 17, 17, 18, 19, 19, 20, 21, 21, 18, 14]
  lowC: [8, 9, 9, 10, 11, 12, 12, 13, 13, 12, 10, 8]
  rainDays: [9, 9, 8, 4, 2, 1, 0, 0, 1, 2, 6, 9]
closingDays: Dec 25 off
transport:
  mode: bus
  kmh: 15
  accessMinutes: 10
  advice: >-
    Muni buses and trams go everywhere, and BART is quickest to the Mission and the airport. Tap a bank card or a Clipper card; cable cars cost extra.
    A short walk on the map may be a very steep one, so take a ride app uphill and walk down.
  links: [[Union Square, Mission, metro, 22], [Embarcadero, Mission, metro, 24], [Union Square, Castro, metro, 22], [Embarcadero, Castro, metro, 25], [Twin Peaks, Castro, taxi, 14], [Twin Peaks, Union Square, taxi, 25], [Twin Peaks, Mission, taxi, 18], [Twin Peaks, Haight-Ashbury, taxi, 15]]
areas:
  - { name: Union Square, at: [37.7880, -122.4075], stay: true, about: "The hotel district, with the best transport and a number of empty shops." }
  - { name: Embarcadero, aka: [Financial District], at: [37.7955, -122.3960], stay: true, about: "Palm-lined piers in front of the office towers." }
  - { name: SoMa, aka: [South of Market], at: [37.7840, -122.4000], about: "Museums, conference halls and the ballpark." }
  - { name: Chinatown and Nob Hill, at: [37.7935, -122.4100], stay: true, about: "Crowded alleys directly below the grand hotels." }
  - { name: North Beach, aka: [Russian Hill], at: [37.8005, -122.4100], stay: true, about: "Italian cafés in the dip between two hills." }
  - { name: Fisherman's Wharf, at: [37.8080, -122.4160], stay: true, about: "The tourist waterfront, handy with children." }
  - { name: Marina, aka: [Pacific Heights], at: [37.7990, -122.4370], about: "Yachts and motels, with mansions on the ridge behind." }
  - { name: Presidio, at: [37.8010, -122.4680], about: "A wooded army post turned national park." }
  - { name: Civic Center, aka: [Hayes Valley], at: [37.7790, -122.4220], about: "Domed public buildings and concert halls." }
  - { name: Haight-Ashbury, at: [37.7715, -122.4420], about: "Painted Victorians and what is left of 1967." }
  - { name: Golden Gate Park, at: [37.7700, -122.4690], about: "Five kilometres of gardens planted on dunes." }
  - { name: Outer Richmond, at: [37.7800, -122.5030], about: "Foggy avenues ending at the ocean cliffs." }
  - { name: Mission, at: [37.7590, -122.4190], about: "The Latino quarter, flat and usually sunny." }
  - { name: Castro, at: [37.7615, -122.4350], about: "The historic heart of gay America." }
  - { name: Twin Peaks, at: [37.7544, -122.4477], about: "Bare summits in the middle of the city." }
hubs:
  - { name: San Francisco International Airport, is: airport, code: SFO, at: [37.6160, -122.3920], by: metro, minutes: 45, how: "BART runs from the international terminal to Powell Street." }
  - { name: Oakland Airport, is: airport, code: OAK, at: [37.7126, -122.2130], by: metro, minutes: 55, how: "Take the BART shuttle to Coliseum and change for the city." }
  - { name: Salesforce Transit Center, is: coach, at: [37.7897, -122.3966], by: walk, minutes: 15, how: "Walk up to Market Street and turn left for Union Square." }
  - { name: Caltrain station, aka: [4th and King], is: station, at: [37.7765, -122.3947], by: tram, minutes: 15, how: "The T line reaches Union Square in three stops." }
dishes:
  - { name: a Mission burrito, for: meal, about: "Rice, beans and meat in a foil-wrapped tortilla the size of a forearm." }
  - { name: cioppino, for: meal, about: "The Italian fishermen's tomato stew of crab, clams and prawns." }
  - { name: Dungeness crab, for: meal, about: "Sweet local crab, landed in winter and spring." }
  - { name: chowder in sourdough, for: meal, about: "Creamy clam soup in a hollowed loaf." }
  - { name: dim sum, for: meal, about: "From trolleys in banqueting halls or in a box from a bakery." }
  - { name: Irish coffee, for: drink, about: "Made popular in America at the Buena Vista in 1952." }
sights:
  - { name: Golden Gate Bridge, is: landmark, area: Presidio, at: [37.8078, -122.4750], fame: 5, minutes: 80, tags: [views, architecture], setting: outdoor, price: 0, hours: "05:00-18:30; Mar 15-Oct 05:00-21:00", daylight: true, everyDay: true, best: afternoon,
      why: "Walk out to the first orange tower", about: "The east pavement of the 1937 span is windy, loud and 67 metres above the tide." }
  - { name: Alcatraz, aka: [Alcatraz Island], is: museum, area: Fisherman's Wharf, at: [37.8067, -122.4050], fame: 5, minutes: 195, tags: [history, views], setting: mixed, price: 3, hours: "08:40-16:30; Jan 1 off", book: required, effort: moderate, kids: great, best: morning,
      why: "The island prison, told by its inmates", about: "The ticket covers the ferry from Pier 33 and an audio tour of the cell house.", tip: "Only Alcatraz City Cruises lands there, and summer dates go weeks ahead." }
  - { name: Powell-Hyde cable car, is: ride, area: Union Square, at: [37.7847, -122.4078], fame: 5, minutes: 60, tags: [history, views], setting: outdoor, price: 2, hours: "07:30-22:00", kids: great, best: morning, everyDay: true,
      why: "Over two hills on the running board", about: "A gripman clamps each wooden car to a cable moving under the street." }
  - { name: Pier 39, aka: [Fisherman's Wharf sea lions], is: landmark, area: Fisherman's Wharf, at: [37.8087, -122.4098], fame: 4, minutes: 55, tags: [animals, shopping], setting: outdoor, price: 0, hours: "10:00-21:00", kids: great, everyDay: true,
      why: "Hundreds of quarrelling sea lions", about: "They took over the pontoons behind the souvenir shops in 1990, and thin out in early summer." }
  - { name: Ferry Building, is: market, area: Embarcadero, at: [37.7955, -122.3937], fame: 4, minutes: 55, tags: [food, architecture], setting: indoor, price: 0, hours: "09:00-18:00", best: morning,
      why: "Californian food under a clock tower", about: "Cheese, bread and oyster sellers line the nave, and farmers set up outside on Tuesday, Thursday and Saturday." }
  - { name: Chinatown, is: quarter, area: Chinatown and Nob Hill, at: [37.7941, -122.4068], fame: 4, minutes: 70, tags: [local-life, food, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "North America's oldest Chinese quarter", about: "Grant Avenue has the lanterns, Stockton Street the groceries and Waverly Place the temples." }
  - { name: Lombard Street, is: landmark, area: North Beach, at: [37.8021, -122.4187], fame: 4, minutes: 25, tags: [views], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "Eight hairpins in one block", about: "Cars creep down between hydrangeas, with steps on either side." }
  - { name: Painted Ladies, aka: [Alamo Square], is: viewpoint, area: Haight-Ashbury, at: [37.7762, -122.4330], fame: 4, minutes: 30, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", best: afternoon, daylight: true,
      why: "Gabled houses against the skyline", about: "The postcard row of the 1890s faces a sloping park." }
  - { name: SFMOMA, aka: [San Francisco Museum of Modern Art], is: gallery, area: SoMa, at: [37.7857, -122.4011], fame: 4, minutes: 140, tags: [art], setting: indoor, price: 3, hours: "Fr-Tu 10:00-17:00; Th 12:00-20:00",
      why: "Seven floors of Richter, Calder and Kelly", about: "One of the largest modern collections in America is also strong in photography." }
  - { name: California Academy of Sciences, is: museum, area: Golden Gate Park, at: [37.7699, -122.4661], fame: 4, minutes: 180, tags: [science, animals], setting: indoor, price: 3, hours: "Mo-Sa 09:30-17:00; Su 11:00-17:00", kids: great, everyDay: true,
      why: "Reef, rainforest and stars under one roof", about: "An aquarium, a butterfly dome and a planetarium lie beneath planted hillocks." }
  - { name: Palace of Fine Arts, is: landmark, area: Marina, at: [37.8029, -122.4484], fame: 4, minutes: 35, tags: [architecture], setting: outdoor, price: 0, hours: "06:00-22:00", everyDay: true,
      why: "A mock Roman ruin on a lagoon", about: "The rotunda from the 1915 world's fair was too well liked to pull down." }
  - { name: Coit Tower, is: viewpoint, area: North Beach, at: [37.8024, -122.4058], fame: 4, minutes: 55, tags: [views, art], setting: mixed, price: 1, hours: "10:00-17:00; Jan 1 off", effort: moderate,
      why: "Depression murals and the whole bay", about: "The frescoes at the base are free, and a small lift goes to the top." }
  - { name: Twin Peaks lookout, aka: [Twin Peaks], is: viewpoint, area: Twin Peaks, at: [37.7547, -122.4464], fame: 4, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "06:00-23:00", best: sunset, everyDay: true,
      why: "Straight down Market Street to the bay", about: "A windy terrace at about 270 metres, useless when the fog is in." }
  - { name: Exploratorium, is: museum, area: Embarcadero, at: [37.8010, -122.3985], fame: 4, minutes: 170, tags: [science], setting: indoor, price: 3, hours: "Tu-Sa 10:00-17:00; Su 12:00-17:00", kids: great,
      why: "Six hundred experiments on a pier", about: "The model for hands-on museums everywhere builds its exhibits on site." }
  - { name: Haight Street, is: quarter, area: Haight-Ashbury, at: [37.7700, -122.4469], fame: 4, minutes: 65, tags: [shopping, music, history], setting: outdoor, price: 0, hours: "24/7", best: afternoon, daylight: true,
      why: "Tie-dye, vinyl and the Dead's house", about: "Vintage shops run from the famous corner to the park gate." }
  - { name: Japanese Tea Garden, is: garden, area: Golden Gate Park, at: [37.7701, -122.4700], fame: 4, minutes: 50, tags: [nature], setting: outdoor, price: 2, hours: "09:00-16:30; Mar-Oct 09:00-17:30", everyDay: true,
      why: "Koi, a pagoda and a drum bridge", about: "The oldest public Japanese garden in the country dates from 1894." }
  - { name: Lands End Trail, is: hike, area: Outer Richmond, at: [37.7808, -122.5117], fame: 4, minutes: 85, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Cypress cliffs facing the Golden Gate", about: "The path follows an old railway bed above several shipwrecks." }
  - { name: Dolores Park, aka: [Mission Dolores Park], is: park, area: Mission, at: [37.7596, -122.4269], fame: 4, minutes: 45, tags: [local-life, views], setting: outdoor, price: 0, hours: "06:00-22:00", kids: great, best: afternoon, everyDay: true,
      why: "Where the city lies down in the sun", about: "The top corner has the skyline, and the playground has a giant slide." }
  - { name: de Young Museum, is: gallery, area: Golden Gate Park, at: [37.7715, -122.4687], fame: 3, minutes: 110, tags: [art, views], setting: indoor, price: 2, hours: "Tu-Su 09:30-17:15",
      why: "American art and a free copper tower", about: "Paintings share the building with textiles and carving from New Guinea." }
  - { name: Balmy Alley murals, aka: [Balmy Alley], is: quarter, area: Mission, at: [37.7520, -122.4124], fame: 3, minutes: 40, tags: [art, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Protest painted on every garage door", about: "The lane runs off 24th Street's bakeries and taquerías." }
  - { name: Castro Street, is: quarter, area: Castro, at: [37.7615, -122.4350], fame: 3, minutes: 50, tags: [history, nightlife, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Harvey Milk's neighbourhood", about: "Bronze plaques and rainbow crossings lead past the neon of a 1922 cinema." }
  - { name: City Lights Bookstore, is: shop, area: North Beach, at: [37.7976, -122.4065], fame: 3, minutes: 35, tags: [history, shopping], setting: indoor, price: 0, hours: "10:00-22:00", best: evening,
      why: "The shop that published Howl", about: "The poetry room is upstairs, and the Beats' bar, Vesuvio, is across the alley." }
  - { name: Washington Square, is: square, area: North Beach, at: [37.8008, -122.4101], fame: 3, minutes: 35, tags: [local-life, food], setting: outdoor, price: 0, hours: "24/7",
      why: "Tai chi, focaccia and white spires", about: "North Beach's green lies before the church of Saints Peter and Paul." }
  - { name: Cable Car Museum, is: museum, area: Chinatown and Nob Hill, at: [37.7947, -122.4115], fame: 3, minutes: 35, tags: [history, science], setting: indoor, price: 0, hours: "Tu-Su 10:00-16:00", kids: great,
      why: "The wheels that pull every car", about: "A gallery overlooks the working, roaring winding house." }
  - { name: Musée Mécanique, is: museum, area: Fisherman's Wharf, at: [37.8094, -122.4160], fame: 3, minutes: 45, tags: [history], setting: indoor, price: 0, hours: "10:00-20:00", kids: great, everyDay: true,
      why: "Antique arcade machines that still work", about: "Bring quarters for the fortune tellers, player pianos and Laffing Sal." }
  - { name: Presidio Tunnel Tops, is: park, area: Presidio, at: [37.8028, -122.4570], fame: 3, minutes: 60, tags: [views, nature], setting: outdoor, price: 0, hours: "09:00-18:00", kids: great, everyDay: true,
      why: "Lawns and a wild playground over a road", about: "Red chairs and food trucks face the bridge." }
  - { name: Crissy Field, is: park, area: Presidio, at: [37.8045, -122.4640], fame: 3, minutes: 55, tags: [views, nature, beach], setting: outdoor, price: 0, hours: "24/7",
      why: "The flat shore walk to the bridge", about: "An army airstrip has been returned to marsh and dune." }
  - { name: Fort Point, is: castle, area: Presidio, at: [37.8106, -122.4771], fame: 3, minutes: 45, tags: [history, views], setting: mixed, price: 0, hours: "Fr-Su 10:00-17:00", kids: great,
      why: "A brick fort right under the span", about: "The bridge was given an extra arch to spare these Civil War gun decks." }
  - { name: Baker Beach, is: beach, area: Presidio, at: [37.7936, -122.4836], fame: 3, minutes: 50, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The bridge from the ocean side", about: "The water is too dangerous for swimming, and the north end is nudist." }
  - { name: Legion of Honor, is: gallery, area: Outer Richmond, at: [37.7845, -122.5008], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 09:30-17:15", kids: dull,
      why: "Rodin and Monet on a headland", about: "European art in a copy of a Paris palace; the ticket also covers the de Young that day." }
  - { name: Sutro Baths, is: ruins, area: Outer Richmond, at: [37.7804, -122.5137], fame: 3, minutes: 35, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "Drowned walls of a Victorian lido", about: "Surf breaks beside the remains of seven pools that burned in 1966." }
  - { name: Asian Art Museum, is: gallery, area: Civic Center, at: [37.7802, -122.4162], fame: 3, minutes: 100, tags: [art, history], setting: indoor, price: 2, hours: "Fr-Mo 10:00-17:00; Th 13:00-20:00",
      why: "Jades, Buddhas and a bronze rhino", about: "Six thousand years of work fill the former main library." }
  - { name: San Francisco City Hall, is: landmark, area: Civic Center, at: [37.7793, -122.4192], fame: 3, minutes: 30, tags: [architecture, history], setting: indoor, price: 0, hours: "Mo-Fr 08:00-18:00",
      why: "Weddings on a great marble stair", about: "Its dome is taller than the Capitol's in Washington." }
  - { name: Grace Cathedral, is: church, area: Chinatown and Nob Hill, at: [37.7919, -122.4130], fame: 3, minutes: 35, tags: [religion, art], setting: indoor, price: 2, hours: "Mo-Sa 10:00-17:00; Su 13:00-17:00",
      why: "Labyrinths and a Keith Haring altar", about: "A Gothic cathedral in concrete crowns Nob Hill." }
  - { name: Bay cruise, is: boat, area: Fisherman's Wharf, at: [37.8092, -122.4145], fame: 3, minutes: 80, tags: [views], setting: mixed, price: 3, hours: "10:30-17:00", kids: great,
      why: "Under the bridge and round the Rock", about: "Hour-long trips leave Pier 43½ several times a day." }
  - { name: Ghirardelli Square, is: square, area: Fisherman's Wharf, at: [37.8059, -122.4229], fame: 3, minutes: 40, tags: [food, shopping], setting: mixed, price: 0, hours: "10:00-22:00", kids: great, best: evening,
      why: "Hot fudge sundaes in the old factory", about: "Brick terraces overlook the swimmers' cove at Aquatic Park." }
  - { name: Conservatory of Flowers, is: garden, area: Golden Gate Park, at: [37.7726, -122.4603], fame: 3, minutes: 45, tags: [nature, architecture], setting: indoor, price: 2, hours: "Th-Tu 10:00-16:00; Jan 20-Feb 5 off",
      why: "A white wooden glasshouse of 1879", about: "Orchids and giant water lilies keep it warm on a foggy day." }
  - { name: San Francisco Botanical Garden, is: garden, area: Golden Gate Park, at: [37.7675, -122.4670], fame: 3, minutes: 75, tags: [nature], setting: outdoor, price: 2, hours: "07:30-16:00; Mar 15-Sep 07:30-18:00", everyDay: true,
      why: "Redwoods and cloud forest in town", about: "The magnolias are at their best in February." }
  - { name: Filbert Steps, is: quarter, area: North Beach, at: [37.8020, -122.4035], fame: 3, minutes: 30, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: hard, daylight: true,
      why: "Cottage gardens and wild parrots", about: "A wooden stairway serves as the street on Telegraph Hill's cliff." }
  - { name: Mission Dolores, aka: [Mission San Francisco de Asís], is: church, area: Mission, at: [37.7643, -122.4270], fame: 3, minutes: 35, tags: [history, religion], setting: mixed, price: 1, hours: "Tu-Su 10:00-16:00",
      why: "The city's oldest building, from 1791", about: "Ohlone labourers made the adobe chapel, and thousands of them are buried around it." }
  - { name: Valencia Street and Clarion Alley, is: quarter, area: Mission, at: [37.7629, -122.4214], fame: 3, minutes: 60, tags: [shopping, art], setting: outdoor, price: 0, hours: "24/7",
      why: "Odd shops and ever-changing murals", about: "A pirate supply store and a taxidermy boutique stand among the bars." }
  - { name: Salesforce Park, is: park, area: SoMa, at: [37.7893, -122.3966], fame: 3, minutes: 35, tags: [nature, architecture], setting: outdoor, price: 0, hours: "06:00-20:00", kids: great,
      why: "Four blocks of garden on a bus station", about: "Buses passing below set off the fountain jets." }
  - { name: Oracle Park tour, aka: [Oracle Park], is: stadium, area: SoMa, at: [37.7786, -122.3893], fame: 3, minutes: 95, tags: [sport], setting: mixed, price: 3, hours: "10:15-12:05,12:15-14:05", book: required,
      why: "Where home runs land in the bay", about: "Tours of the Giants' ballpark run except on days with an afternoon game." }
  - { name: Union Square plaza, is: square, area: Union Square, at: [37.7880, -122.4075], fame: 3, minutes: 25, tags: [shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Painted hearts and cable car bells", about: "A victory column stands among the big stores, with an ice rink at Christmas." }
  - { name: Golden Gate Fortune Cookie Factory, is: shop, area: Chinatown and Nob Hill, at: [37.7957, -122.4073], fame: 3, minutes: 15, tags: [food], setting: indoor, price: 0, hours: "09:00-18:00", kids: great,
      why: "Cookies folded by hand in an alley", about: "One cramped room in Ross Alley has been at it since 1962." }
  - { name: Walt Disney Family Museum, is: museum, area: Presidio, at: [37.8014, -122.4587], fame: 2, minutes: 110, tags: [art, history], setting: indoor, price: 3, hours: "Th-Su 10:00-17:30",
      why: "The first drawings of Mickey", about: "A biography in old barracks, aimed more at adults than small children." }
  - { name: USS Pampanito, is: museum, area: Fisherman's Wharf, at: [37.8100, -122.4164], fame: 2, minutes: 45, tags: [history], setting: indoor, price: 2, hours: "10:00-17:00", kids: great, effort: moderate,
      why: "Squeeze through a 1943 submarine", about: "Eighty men lived among these torpedoes for weeks on end." }
  - { name: SFJAZZ Center, is: show, area: Civic Center, at: [37.7763, -122.4214], fame: 2, minutes: 105, tags: [music], setting: indoor, price: 3, hours: "Sep 15-May Th-Sa 19:15-21:15", best: evening, book: advised, kids: dull,
      why: "A hall built just for jazz", about: "Steep seats wrap round the stage, and a glass-walled room takes smaller acts." }
  - { name: Tonga Room, is: nightlife, area: Chinatown and Nob Hill, at: [37.7924, -122.4102], fame: 2, minutes: 70, tags: [nightlife, music], setting: indoor, price: 3, hours: "We-Sa 17:00-22:00", best: evening, kids: no,
      why: "Indoor rainstorms and a floating band", about: "The Fairmont turned its swimming pool into a tiki bar in 1945." }
  - { name: Top of the Mark, is: nightlife, area: Chinatown and Nob Hill, at: [37.7917, -122.4104], fame: 2, minutes: 60, tags: [views, nightlife], setting: indoor, price: 2, hours: "16:00-23:00", best: evening, kids: no,
      why: "A martini on the nineteenth floor", about: "Servicemen had a last drink here before sailing for the Pacific." }
  - { name: Japantown, aka: [Japan Center], is: shop, area: Civic Center, at: [37.7851, -122.4298], fame: 2, minutes: 65, tags: [shopping, food], setting: indoor, price: 0, hours: "11:00-20:00", kids: great,
      why: "Stationery, manga and mochi", about: "Two 1960s malls flank a concrete pagoda." }
  - { name: Hayes Street, is: quarter, area: Civic Center, at: [37.7767, -122.4243], fame: 2, minutes: 45, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Boutiques where a freeway stood", about: "The blocks around Patricia's Green opened up after the 1989 earthquake." }
  - { name: Blue Heron Lake, aka: [Stow Lake], is: park, area: Golden Gate Park, at: [37.7705, -122.4770], fame: 2, minutes: 60, tags: [nature], setting: outdoor, price: 0, hours: "06:00-20:00", kids: great, everyDay: true,
      why: "Pedal round an island with a waterfall", about: "Herons nest near the boathouse in spring." }
  - { name: 16th Avenue Tiled Steps, is: viewpoint, area: Golden Gate Park, at: [37.7563, -122.4735], fame: 2, minutes: 40, tags: [art, views], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate,
      why: "A mosaic from sea bed to sun", about: "Neighbours tiled 163 risers, and more stairs go on to Grandview Park." }
  - { name: Ocean Beach and Dutch Windmill, is: beach, area: Outer Richmond, at: [37.7706, -122.5105], fame: 2, minutes: 50, tags: [beach, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Where the park meets the Pacific", about: "Five kilometres of grey sand are good for walking, but the currents drown even waders." }
  - { name: Lyon Street Steps, is: viewpoint, area: Marina, at: [37.7935, -122.4467], fame: 2, minutes: 30, tags: [views, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate,
      why: "Box hedges and billionaires' houses", about: "Start at Broadway and descend towards the Palace of Fine Arts." }
  - { name: GLBT Historical Society Museum, is: museum, area: Castro, at: [37.7607, -122.4356], fame: 2, minutes: 40, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 11:00-13:00,13:30-17:00", kids: dull,
      why: "A piece of the first rainbow flag", about: "A small gallery covers a century of the city's queer life." }
  - { name: Randall Museum and Corona Heights, is: museum, area: Castro, at: [37.7644, -122.4383], fame: 2, minutes: 75, tags: [animals, views], setting: mixed, price: 0, hours: "Tu-Sa 10:00-17:00", kids: great, effort: moderate,
      why: "Rescued owls below a red crag", about: "A children's nature centre sits just under a rocky summit." }
  - { name: Yerba Buena Gardens, is: park, area: SoMa, at: [37.7850, -122.4025], fame: 2, minutes: 35, tags: [nature, art], setting: outdoor, price: 0, hours: "06:00-22:00", kids: great, everyDay: true,
      why: "Walk behind Dr King's waterfall", about: "A downtown lawn with a 1906 carousel across the footbridge." }
  - { name: Bernal Heights Park, is: viewpoint, area: Mission, at: [37.7432, -122.4145], fame: 2, minutes: 55, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate,
      why: "The dog walkers' panorama", about: "A grassy dome at the south end of the Mission often escapes the fog." }
eateries:
  - { name: Tadich Grill, area: Embarcadero, at: [37.7934, -122.3995], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Mo-Fr 11:00-21:00; Sa 16:00-21:00", why: "Cioppino from a Gold Rush business" }
  - { name: Hog Island Oyster Co., area: Embarcadero, at: [37.7962, -122.3938], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "11:00-20:00", why: "Tomales Bay oysters by the ferries" }
  - { name: Yank Sing, area: Embarcadero, at: [37.7925, -122.3932], cuisine: [dim-sum], price: 3, serves: [lunch], hours: "Tu-Su 11:00-15:00", kids: great, why: "Soup dumplings from the trolley" }
  - { name: Swan Oyster Depot, area: Chinatown and Nob Hill, at: [37.7909, -122.4209], cuisine: [seafood], price: 3, serves: [lunch], hours: "Mo-Sa 08:00-14:30", kids: dull, why: "Eighteen stools and cracked crab", tip: "Bring cash and expect to queue for an hour." }
  - { name: R&G Lounge, area: Chinatown and Nob Hill, at: [37.7941, -122.4048], cuisine: [cantonese], price: 3, serves: [lunch, dinner], hours: "11:30-21:00", why: "Salt-and-pepper Dungeness crab" }
  - { name: House of Nanking, area: Chinatown and Nob Hill, at: [37.7965, -122.4054], cuisine: [chinese], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "We-Mo 12:00-15:00,17:00-21:00", why: "Let the Fang family order for you" }
  - { name: Good Mong Kok Bakery, area: Chinatown and Nob Hill, at: [37.7954, -122.4083], cuisine: [dim-sum], price: 1, serves: [breakfast, snack], hours: "07:00-17:00", why: "Huge pork buns to eat on the street" }
  - { name: Tony's Pizza Napoletana, area: North Beach, at: [37.8003, -122.4090], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:30", kids: great, why: "A dozen styles from a champion" }
  - { name: Sotto Mare, area: North Beach, at: [37.7998, -122.4083], cuisine: [seafood, italian], price: 3, serves: [lunch, dinner], hours: "11:30-21:00", why: "Crab stew for two, with bibs" }
  - { name: Buena Vista Cafe, area: Fisherman's Wharf, at: [37.8065, -122.4207], cuisine: [american], price: 2, serves: [breakfast, lunch, drinks], hours: "09:00-22:00", why: "Irish coffees poured in rows" }
  - { name: Scoma's, area: Fisherman's Wharf, at: [37.8089, -122.4184], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-21:00", why: "Fish landed at its own pier" }
  - { name: Boudin Bakery, area: Fisherman's Wharf, at: [37.8085, -122.4149], cuisine: [bakery], price: 2, serves: [breakfast, lunch], hours: "09:00-20:00", kids: great, why: "Chowder bowls from an 1849 starter" }
  - { name: Greens, area: Marina, at: [37.8067, -122.4321], cuisine: [vegetarian], price: 3, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Tu-Su 11:30-14:30,17:00-21:00", book: advised, why: "Zen-farm vegetables and a bridge view" }
  - { name: Zuni Café, area: Civic Center, at: [37.7736, -122.4216], cuisine: [californian], price: 3, serves: [dinner], hours: "Tu-Su 17:00-21:30", book: advised, why: "The roast chicken with bread salad" }
  - { name: John's Grill, area: Union Square, at: [37.7854, -122.4070], cuisine: [steak], price: 3, serves: [lunch, dinner], hours: "11:45-21:30", why: "Sam Spade's lamb chops" }
  - { name: Sears Fine Food, area: Union Square, at: [37.7889, -122.4087], cuisine: [diner], price: 2, serves: [breakfast, lunch], hours: "07:00-14:00", kids: great, why: "Eighteen tiny Swedish pancakes" }
  - { name: La Taqueria, area: Mission, at: [37.7509, -122.4181], cuisine: [mexican], price: 1, serves: [lunch, dinner], hours: "We-Su 11:00-20:00", why: "Riceless burritos, crisped if you ask" }
  - { name: El Farolito, area: Mission, at: [37.7527, -122.4183], cuisine: [mexican], price: 1, serves: [lunch, dinner], hours: "10:00-01:30", why: "The super burrito, until very late" }
  - { name: Tartine Bakery, area: Mission, at: [37.7614, -122.4241], cuisine: [bakery], price: 2, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "08:00-16:00", why: "Morning buns and country loaves" }
  - { name: Burma Superstar, area: Golden Gate Park, at: [37.7828, -122.4626], cuisine: [burmese], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:30-15:00,17:00-21:00", why: "Tea-leaf salad on Clement Street" }
  - { name: Beach Chalet, area: Outer Richmond, at: [37.7694, -122.5102], cuisine: [american], price: 3, serves: [lunch, dinner], hours: "11:00-20:00", why: "Surf views above a hall of murals" }
  - { name: Anchor Oyster Bar, area: Castro, at: [37.7597, -122.4347], cuisine: [seafood], price: 3, serves: [dinner], hours: "Th-Mo 14:00-20:00", why: "Garlicky shellfish in a tiny room" }
dayTrips:
  - { name: Muir Woods and Sausalito, at: [37.8700, -122.5200], by: car, minutes: 45, around: car, how: "Reserve parking or a shuttle seat online first, since there is no signal in the woods.", about: "Old redwoods and a bayside town just across the bridge.",
      sights: [
        { name: Muir Woods, aka: [Muir Woods National Monument], is: nature, at: [37.8927, -122.5725], fame: 4, minutes: 120, tags: [nature], setting: outdoor, price: 2, hours: "08:00-17:00", everyDay: true, book: required, kids: great, why: "Coast redwoods never touched by a saw", about: "Level boardwalks follow a creek under trees 75 metres tall." },
        { name: Sausalito waterfront, is: quarter, at: [37.8560, -122.4790], fame: 3, minutes: 60, tags: [views, shopping], setting: outdoor, price: 0, hours: "24/7", why: "Sunshine and the skyline over the water", about: "Bridgeway runs past the ferry pier towards a colony of houseboats." },
        { name: Battery Spencer, is: viewpoint, at: [37.8278, -122.4818], fame: 4, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true, why: "Level with the top of the north tower", about: "A gun emplacement in the Marin Headlands frames the city through the cables." } ],
      eateries: [ { name: Fish, at: [37.8682, -122.4975], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "11:30-20:00", why: "Crab rolls at marina picnic tables" } ] }
  - { name: Sonoma, at: [38.2920, -122.4580], by: car, minutes: 75, around: car, how: "Take US 101 and Highway 37, or join a tour so that nobody has to stay sober.", about: "The nearer and more relaxed half of wine country.",
      sights: [
        { name: Sonoma Plaza, is: square, at: [38.2925, -122.4580], fame: 3, minutes: 80, tags: [history, food], setting: outdoor, price: 0, hours: "24/7", why: "Adobes, tasting rooms and a mission", about: "American settlers raised the Bear Flag on this Mexican square in 1846." },
        { name: Buena Vista Winery, is: activity, at: [38.2995, -122.4220], fame: 3, minutes: 90, tags: [food, history], setting: mixed, price: 3, hours: "11:00-17:00", book: advised, kids: dull, why: "Tasting in stone cellars of the 1860s", about: "A Hungarian adventurer founded the estate in 1857." } ],
      eateries: [ { name: The Girl and the Fig, at: [38.2938, -122.4592], cuisine: [french], price: 3, serves: [lunch, dinner], hours: "11:30-21:00", book: advised, why: "Country French on the plaza's corner" } ] }
  - { name: Berkeley, at: [37.8715, -122.2680], by: metro, minutes: 40, how: "Take BART to Downtown Berkeley.", about: "The university town across the bay.",
      sights: [
        { name: UC Berkeley campus, aka: [Sather Tower], is: quarter, at: [37.8721, -122.2578], fame: 3, minutes: 90, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", daylight: true, why: "The campanile and Free Speech steps", about: "Creekside paths lead from Sproul Plaza to a bell tower aligned with the Golden Gate." },
        { name: UC Botanical Garden, is: garden, at: [37.8752, -122.2386], fame: 2, minutes: 90, tags: [nature], setting: outdoor, price: 2, hours: "We-Mo 10:00-17:00", effort: moderate, why: "Ten thousand plants in a canyon", about: "Beds are arranged by continent, with a redwood grove over the road." } ],
      eateries: [ { name: Chez Panisse Café, at: [37.8796, -122.2690], cuisine: [californian], price: 4, serves: [lunch, dinner], hours: "Tu-Sa 11:30-14:30,17:00-22:00", book: required, why: "Upstairs at Alice Waters's house" } ] }
