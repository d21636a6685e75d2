name: Chicago
aka: [Windy City]
depth: full
country: US
region: north-america
timeZone: America/Chicago
at: [41.8880, -87.6260]
categories: [city]
tagline: Skyscrapers, blues and an inland sea
expect: >-
  Chicago invented the skyscraper and lines the best of them along a river and a lakefront of parks and beaches.
  Its museums are among America's finest, and the elevated trains lead out to Mexican, Chinese and ballpark neighbourhoods.
  Summer is one long free festival, while January's wind is painful. The gun crime in the news is concentrated far from the sights, but take a taxi late at night.
highlights: [An architecture cruise on the river, Hopper and Seurat at the Art Institute, The skyline bent in the Bean, Live blues after deep-dish pizza]
bestMonths: [5, 6, 7, 8, 9, 10]
nights: [3, 5]
climate:
  highC: [0, 2, 8, 15, 21, 27, 29, 28, 24, 17, 9, 3]
  lowC: [-7, -5, 0, 5, 11, 17, 20, 19, 15, 8, 1, -4]
  rainDays: [8, 7, 8, 9, 10, 8, 7, 7, 7, 8, 7, 8]
closingDays: Dec 25 off
transport:
  mode: metro
  kmh: 23
  accessMinutes: 13
  advice: >-
    Tap a bank card on the L and the buses. The Red and Blue lines run all night, and buses fill the gaps to Navy Pier and the Museum Campus.
    Metra Electric trains are the quick way to Hyde Park.
  links: [[Hyde Park, The Loop, train, 35], [Hyde Park, River North, train, 45], [Hyde Park, Museum Campus, train, 35], [Museum Campus, Magnificent Mile, bus, 30], [Museum Campus, River North, bus, 28]]
areas:
  - { name: The Loop, at: [41.8810, -87.6280], stay: true, about: "The business core, ringed by elevated tracks." }
  - { name: River North, at: [41.8915, -87.6310], stay: true, about: "Hotels, steakhouses and bars just over the bridges." }
  - { name: Magnificent Mile, aka: [Streeterville], at: [41.8950, -87.6210], stay: true, about: "The shopping avenue and the blocks between it and the lake." }
  - { name: Museum Campus, at: [41.8665, -87.6140], about: "Three big institutions on a green peninsula." }
  - { name: West Loop, at: [41.8850, -87.6500], stay: true, about: "Meatpacking sheds turned restaurants." }
  - { name: Lincoln Park, aka: [Old Town], at: [41.9200, -87.6370], about: "Brownstones beside the largest park." }
  - { name: Lakeview, aka: [Wrigleyville, Uptown], at: [41.9550, -87.6560], about: "The North Side's ballpark and music halls." }
  - { name: Wicker Park, at: [41.9100, -87.6770], about: "Record shops and bars on the Blue Line." }
  - { name: Pilsen and Chinatown, at: [41.8550, -87.6520], about: "Mexican and Chinese districts either side of the river's south branch." }
  - { name: Hyde Park, at: [41.7910, -87.5920], about: "The university quarter on the South Side." }
  - { name: Garfield Park, at: [41.8863, -87.7172], about: "A West Side park with its own Green Line stop." }
hubs:
  - { name: O'Hare Airport, is: airport, code: ORD, at: [41.9786, -87.9047], by: metro, minutes: 60, how: "The Blue Line runs to the Loop day and night." }
  - { name: Midway Airport, is: airport, code: MDW, at: [41.7885, -87.7415], by: metro, minutes: 45, how: "Follow the long walkway to the Orange Line." }
  - { name: Union Station, is: station, at: [41.8787, -87.6403], by: taxi, minutes: 12, how: "Take a taxi or bus 151, or walk three blocks to the L at Quincy." }
dishes:
  - { name: deep-dish pizza, for: meal, about: "A buttery-walled pie of cheese with tomato on top, which takes 45 minutes to bake." }
  - { name: an Italian beef, for: meal, about: "Shaved roast in a roll, dipped in gravy and topped with hot pickled vegetables." }
  - { name: a Chicago dog, for: snack, about: "Mustard, relish, onion, tomato, pickle, peppers and celery salt, and never ketchup." }
  - { name: tavern-style pizza, for: meal, about: "The cracker-thin, square-cut kind that locals eat more often." }
  - { name: Malört, for: drink, about: "A bitter wormwood spirit pressed on visitors as a joke." }
sights:
  - { name: Architecture river cruise, is: boat, area: The Loop, at: [41.8882, -87.6235], fame: 5, minutes: 110, tags: [architecture, views], setting: outdoor, price: 3, hours: "Apr-Nov 15 10:00-18:00", book: advised,
      why: "Fifty towers explained from the water", about: "The Architecture Center's volunteers narrate all three branches of the river." }
  - { name: Art Institute of Chicago, is: gallery, area: The Loop, at: [41.8796, -87.6237], fame: 5, minutes: 190, tags: [art], setting: indoor, price: 3, hours: "We-Mo 11:00-17:00; Th 11:00-20:00",
      why: "Nighthawks, Seurat and American Gothic", about: "Rooms of Monet lead to a modern wing, and children like the miniature interiors downstairs." }
  - { name: Millennium Park, aka: [Cloud Gate, The Bean], is: park, area: The Loop, at: [41.8827, -87.6233], fame: 5, minutes: 60, tags: [art, architecture], setting: outdoor, price: 0, hours: "06:00-23:00", kids: great, everyDay: true,
      why: "The mirrored Bean and spitting faces", about: "Anish Kapoor's sculpture stands near Gehry's bandshell and a fountain made for paddling." }
  - { name: Willis Tower Skydeck, aka: [Sears Tower, Willis Tower], is: viewpoint, area: The Loop, at: [41.8785, -87.6359], fame: 4, minutes: 80, tags: [views], setting: indoor, price: 3, hours: "09:00-20:00", book: advised, kids: great, everyDay: true,
      why: "Step into a glass box on floor 103", about: "It was the world's tallest building for almost 25 years." }
  - { name: Field Museum, is: museum, area: Museum Campus, at: [41.8663, -87.6170], fame: 4, minutes: 170, tags: [science, history], setting: indoor, price: 3, hours: "09:00-17:00", kids: great,
      why: "Sue the T. rex and the Tsavo lions", about: "A marble palace of natural history also contains a walk-in Egyptian tomb." }
  - { name: Chicago Riverwalk, is: quarter, area: The Loop, at: [41.8873, -87.6280], fame: 4, minutes: 50, tags: [views, architecture], setting: outdoor, price: 0, hours: "06:00-23:00", everyDay: true,
      why: "Under the bridges at water level", about: "Two kilometres of quays have wine bars and kayaks in the warm months." }
  - { name: Michigan Avenue, aka: [Magnificent Mile], is: quarter, area: Magnificent Mile, at: [41.8930, -87.6242], fame: 4, minutes: 65, tags: [shopping, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "From Tribune Tower to the Water Tower", about: "Look for the fragments of world monuments set in the newspaper's walls." }
  - { name: Museum of Science and Industry, aka: [Griffin Museum of Science and Industry], is: museum, area: Hyde Park, at: [41.7906, -87.5831], fame: 4, minutes: 200, tags: [science, history], setting: indoor, price: 3, hours: "09:30-16:00", kids: great,
      why: "A captured U-boat and an indoor tornado", about: "The last palace of the 1893 fair even has a coal mine." }
  - { name: Shedd Aquarium, is: aquarium, area: Museum Campus, at: [41.8676, -87.6140], fame: 4, minutes: 140, tags: [animals], setting: indoor, price: 3, hours: "09:00-17:00", kids: great, book: advised,
      why: "Belugas with the lake behind them", about: "Amazon and reef galleries radiate from a 1930 rotunda." }
  - { name: Navy Pier, is: landmark, area: Magnificent Mile, at: [41.8917, -87.6090], fame: 4, minutes: 75, tags: [views], setting: mixed, price: 0, hours: "11:00-20:00", kids: great,
      why: "A big wheel far out in the lake", about: "Walk past the snack stands to the end, where there are fireworks twice a week in summer." }
  - { name: 360 Chicago, aka: [John Hancock Center], is: viewpoint, area: Magnificent Mile, at: [41.8989, -87.6230], fame: 4, minutes: 60, tags: [views], setting: indoor, price: 3, hours: "09:00-22:00", best: sunset, everyDay: true,
      why: "The shoreline from the 94th floor", about: "The cross-braced black tower has a bar and windows that tilt outwards." }
  - { name: Wrigley Field, is: stadium, area: Lakeview, at: [41.9475, -87.6564], fame: 4, minutes: 90, tags: [sport, history], setting: outdoor, price: 3, hours: "Apr-Sep 10:00-15:00", book: required,
      why: "Ivy walls and a hand-turned scoreboard", about: "Tours of the Cubs' 1914 park run on most days, though a game is better still." }
  - { name: Obama Presidential Center, aka: [Obama Center], is: museum, area: Hyde Park, at: [41.7850, -87.5860], fame: 4, minutes: 150, tags: [history, architecture], setting: mixed, price: 3, hours: "Tu-Su 10:00-17:00; Jan 1 off", book: required,
      why: "Sit at the desk in a mock Oval Office", about: "A museum tower opened in Jackson Park in 2026, among free gardens and playgrounds." }
  - { name: Lincoln Park Zoo, is: zoo, area: Lincoln Park, at: [41.9211, -87.6340], fame: 3, minutes: 120, tags: [animals], setting: outdoor, price: 0, hours: "10:00-16:30", kids: great,
      why: "Lions and gorillas, free of charge", about: "A boardwalk round the pond to the south frames the skyline." }
  - { name: Chicago Cultural Center, is: landmark, area: The Loop, at: [41.8838, -87.6249], fame: 3, minutes: 35, tags: [architecture, art], setting: indoor, price: 0, hours: "10:00-17:00",
      why: "The largest Tiffany dome anywhere", about: "The old public library glitters with mosaic and hosts free shows." }
  - { name: Chicago Architecture Center, is: museum, area: The Loop, at: [41.8877, -87.6233], fame: 3, minutes: 50, tags: [architecture], setting: indoor, price: 2, hours: "Th-Mo 10:00-17:00",
      why: "A model city that burns and regrows", about: "Most of the good walking tours start here too." }
  - { name: The Rookery, aka: [Rookery Building], is: landmark, area: The Loop, at: [41.8791, -87.6319], fame: 3, minutes: 25, tags: [architecture], setting: indoor, price: 0, hours: "Mo-Fr 09:00-17:00",
      why: "An 1888 light court reworked by Wright", about: "An iron stair curls above white and gold marble." }
  - { name: The Picasso and Loop sculptures, aka: [Chicago Picasso, Daley Plaza], is: square, area: The Loop, at: [41.8836, -87.6300], fame: 3, minutes: 35, tags: [art, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Picasso, Chagall and Calder outdoors", about: "Three plazas follow one another down Dearborn Street." }
  - { name: Brown Line round the Loop, is: ride, area: The Loop, at: [41.8832, -87.6262], fame: 3, minutes: 35, tags: [views, local-life], setting: indoor, price: 1, hours: "07:00-22:00", kids: great, daylight: true, everyDay: true,
      why: "Screech past third-floor windows", about: "Board at Washington/Wabash and stay on over the river." }
  - { name: Buckingham Fountain, is: landmark, area: The Loop, at: [41.8758, -87.6189], fame: 3, minutes: 25, tags: [views], setting: outdoor, price: 0, hours: "May 15-Oct 10 08:00-23:00",
      why: "A 45-metre jet on the hour", about: "Grant Park's pink marble centrepiece was modelled on one at Versailles." }
  - { name: Buddy Guy's Legends, is: nightlife, area: The Loop, at: [41.8730, -87.6262], fame: 3, minutes: 110, tags: [music, nightlife], setting: indoor, price: 2, hours: "We-Su 18:00-24:00", best: evening, kids: no,
      why: "Electric blues in the guitarist's club", about: "Signed instruments cover the walls, and the owner sometimes drops in." }
  - { name: The Second City, is: show, area: Lincoln Park, at: [41.9117, -87.6350], fame: 3, minutes: 120, tags: [nightlife], setting: indoor, price: 3, hours: "Tu-Su 18:45-21:00", best: evening, book: required, kids: no,
      why: "Sketches where Murray and Fey began", about: "Scripted revues often finish with an improvised set." }
  - { name: Green Mill, aka: [Green Mill Cocktail Lounge], is: nightlife, area: Lakeview, at: [41.9692, -87.6599], fame: 3, minutes: 100, tags: [music, nightlife, history], setting: indoor, price: 2, hours: "17:00-01:00", best: evening, kids: no,
      why: "Jazz in Al Capone's old haunt", about: "It takes cash only, and talkers are told to hush." }
  - { name: Adler Planetarium, is: museum, area: Museum Campus, at: [41.8663, -87.6068], fame: 3, minutes: 110, tags: [science, views], setting: indoor, price: 2, hours: "Fr-Mo 09:00-16:00; We 16:00-22:00", kids: great, book: required,
      why: "Gemini 12 and the best skyline steps", about: "America's first planetarium stands at the tip of the peninsula." }
  - { name: North Avenue Beach, is: beach, area: Lincoln Park, at: [41.9140, -87.6245], fame: 3, minutes: 80, tags: [beach, views], setting: outdoor, price: 0, hours: "May 25-Sep 10 08:00-20:00", kids: great,
      why: "Fresh-water swimming below the towers", about: "Lifeguards come on at 11, beside rows of volleyball nets." }
  - { name: Maggie Daley Park, is: park, area: The Loop, at: [41.8827, -87.6190], fame: 2, minutes: 55, tags: [adventure], setting: outdoor, price: 0, hours: "07:00-21:00", kids: great, everyDay: true,
      why: "Huge slides and a skating ribbon", about: "A snaking steel bridge leads over from Millennium Park." }
  - { name: Robie House, is: landmark, area: Hyde Park, at: [41.7898, -87.5960], fame: 3, minutes: 60, tags: [architecture], setting: indoor, price: 2, hours: "Th-Mo 10:00-15:00", book: advised, kids: dull,
      why: "Wright's Prairie style at its purest", about: "Long roofs and 170-odd art-glass windows date from 1910." }
  - { name: University of Chicago quadrangles, is: quarter, area: Hyde Park, at: [41.7897, -87.5997], fame: 2, minutes: 45, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Gargoyles paid for by Rockefeller", about: "A Henry Moore bronze nearby marks the first nuclear chain reaction." }
  - { name: ISAC Museum, aka: [Oriental Institute], is: museum, area: Hyde Park, at: [41.7893, -87.5975], fame: 2, minutes: 65, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 10:00-16:00",
      why: "A forty-ton Assyrian winged bull", about: "The university's own digs supplied these Egyptian and Persian halls." }
  - { name: National Museum of Mexican Art, is: gallery, area: Pilsen and Chinatown, at: [41.8560, -87.6729], fame: 3, minutes: 70, tags: [art, local-life], setting: indoor, price: 0, hours: "Tu-Su 10:00-17:00",
      why: "Altars and prints in mural country", about: "Walk along 18th Street afterwards for painted walls and bakeries." }
  - { name: Chinatown, is: quarter, area: Pilsen and Chinatown, at: [41.8527, -87.6320], fame: 2, minutes: 60, tags: [food, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Bakeries and a riverside pagoda", about: "Wentworth Avenue has the old gate, and Ping Tom Park the view of the lift bridge." }
  - { name: Museum of Contemporary Art, is: gallery, area: Magnificent Mile, at: [41.8972, -87.6212], fame: 2, minutes: 80, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00", kids: dull,
      why: "Big shows by living artists", about: "Its fish-shaped stairwell is an exhibit in itself." }
  - { name: Garfield Park Conservatory, is: garden, area: Garfield Park, at: [41.8863, -87.7172], fame: 3, minutes: 75, tags: [nature], setting: indoor, price: 1, hours: "We-Su 10:00-17:00", book: advised, kids: great,
      why: "A prehistoric fern room under glass", about: "Jens Jensen's haystack-shaped houses are a refuge in winter." }
  - { name: Chicago History Museum, is: museum, area: Lincoln Park, at: [41.9120, -87.6314], fame: 2, minutes: 90, tags: [history], setting: indoor, price: 2, hours: "Tu-Sa 09:30-16:30; Su 12:00-17:00",
      why: "The Great Fire and the first L car", about: "Stockyards, strikes and gangsters all get their turn." }
  - { name: Milwaukee Avenue and the 606, is: quarter, area: Wicker Park, at: [41.9103, -87.6773], fame: 3, minutes: 80, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "24/7", best: afternoon, daylight: true,
      why: "Thrift shops and an elevated trail", about: "Browse from the six-way crossing, then go up Damen to the old freight line." }
  - { name: Driehaus Museum, is: museum, area: River North, at: [41.8942, -87.6267], fame: 2, minutes: 60, tags: [architecture, art], setting: indoor, price: 2, hours: "We-Su 11:00-17:00", kids: dull,
      why: "A banker's house in seventeen marbles", about: "The 1883 mansion is furnished with Tiffany lamps." }
  - { name: Fulton Market, is: quarter, area: West Loop, at: [41.8867, -87.6500], fame: 2, minutes: 50, tags: [food, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Cocktails on old loading docks", about: "Steel canopies that sheltered carcasses now cover restaurant tables." }
  - { name: Lincoln Park Conservatory, is: garden, area: Lincoln Park, at: [41.9242, -87.6353], fame: 2, minutes: 35, tags: [nature], setting: indoor, price: 0, hours: "We-Su 10:00-15:00",
      why: "Palms and orchids by the zoo gate", about: "Four Victorian glass rooms stand behind formal flower beds." }
  - { name: Green City Market, is: market, area: Lincoln Park, at: [41.9160, -87.6340], fame: 2, minutes: 45, tags: [food, local-life], setting: outdoor, price: 0, hours: "May-Oct We,Sa 07:00-13:00", best: morning,
      why: "Michigan cherries, Wisconsin cheese", about: "Midwestern farmers pitch tents on the grass off Clark Street." }
eateries:
  - { name: Lou Malnati's River North, area: River North, at: [41.8904, -87.6337], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-23:00", kids: great, why: "Deep dish with a butter crust" }
  - { name: Pequod's Pizza, area: Lincoln Park, at: [41.9219, -87.6644], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-24:00", book: advised, why: "Pan pizza with a burnt-cheese rim" }
  - { name: Portillo's, area: River North, at: [41.8935, -87.6315], cuisine: [hot-dogs], price: 1, serves: [lunch, dinner], hours: "10:00-23:00", kids: great, why: "Dogs, beefs and chocolate cake" }
  - { name: Mr. Beef, area: River North, at: [41.8944, -87.6373], cuisine: [sandwiches], price: 1, serves: [lunch], hours: "Mo-Sa 10:30-16:00", why: "The stand that inspired The Bear" }
  - { name: Frontera Grill, area: River North, at: [41.8905, -87.6309], cuisine: [mexican], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 11:30-14:30,17:00-21:00", book: advised, why: "Rick Bayless's regional Mexican" }
  - { name: Gene & Georgetti, area: River North, at: [41.8909, -87.6358], cuisine: [steak, italian], price: 4, serves: [dinner], hours: "Tu-Sa 17:00-21:30", book: advised, why: "A 1941 steakhouse under the tracks" }
  - { name: Billy Goat Tavern, area: Magnificent Mile, at: [41.8903, -87.6247], cuisine: [burgers], price: 1, serves: [lunch, dinner, drinks], hours: "10:00-23:00", why: "A reporters' dive below the avenue" }
  - { name: The Purple Pig, area: Magnificent Mile, at: [41.8906, -87.6245], cuisine: [mediterranean], price: 3, serves: [lunch, dinner], hours: "11:00-21:00", why: "Pork, cheese and wine to share" }
  - { name: The Berghoff, area: The Loop, at: [41.8793, -87.6284], cuisine: [german], price: 2, serves: [lunch, dinner], hours: "Tu-Sa 11:30-20:00", why: "Schnitzel and root beer since 1898" }
  - { name: The Gage, area: The Loop, at: [41.8812, -87.6246], cuisine: [pub, american], price: 3, serves: [lunch, dinner], hours: "11:00-22:00", why: "A tiled tavern opposite the park" }
  - { name: Miller's Pub, area: The Loop, at: [41.8798, -87.6263], cuisine: [american], price: 2, serves: [lunch, dinner], hours: "11:00-24:00", why: "Ribs among signed photographs" }
  - { name: Lou Mitchell's, area: West Loop, at: [41.8779, -87.6422], cuisine: [diner], price: 2, serves: [breakfast, lunch], hours: "We-Su 07:00-14:00", kids: great, why: "Skillet omelettes at Route 66's start" }
  - { name: Girl & the Goat, area: West Loop, at: [41.8841, -87.6480], cuisine: [american], price: 3, serves: [dinner], diets: [vegetarian], hours: "16:30-22:00", book: required, why: "Bold small plates, goat included" }
  - { name: Au Cheval, area: West Loop, at: [41.8847, -87.6476], cuisine: [burgers], price: 2, serves: [lunch, dinner], hours: "11:00-22:00", why: "A cheeseburger with a long wait list" }
  - { name: Manny's Cafeteria, area: The Loop, at: [41.8679, -87.6420], cuisine: [deli], price: 2, serves: [breakfast, lunch], hours: "08:00-15:00", why: "Corned beef with the politicians" }
  - { name: Carnitas Uruapan, area: Pilsen and Chinatown, at: [41.8577, -87.6697], cuisine: [mexican], price: 1, serves: [lunch], hours: "09:00-16:00", why: "Michoacán pork by the pound" }
  - { name: MingHin Cuisine, area: Pilsen and Chinatown, at: [41.8538, -87.6348], cuisine: [dim-sum], price: 2, serves: [lunch, dinner], hours: "09:00-22:00", why: "Dim sum all day in Chinatown Square" }
  - { name: Valois, area: Hyde Park, at: [41.7998, -87.5883], cuisine: [diner], price: 1, serves: [breakfast, lunch], hours: "06:00-15:00", why: "Obama's old see-your-food cafeteria" }
  - { name: The Chicago Diner, area: Lakeview, at: [41.9440, -87.6493], cuisine: [vegetarian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:00-21:00", why: "Meat-free Reubens since 1983" }
  - { name: Twin Anchors, area: Lincoln Park, at: [41.9127, -87.6384], cuisine: [barbecue], price: 2, serves: [dinner], hours: "17:00-22:00", why: "Sinatra's favourite rib tavern" }
  - { name: Big Star, area: Wicker Park, at: [41.9092, -87.6771], cuisine: [tacos], price: 1, serves: [lunch, dinner, drinks], hours: "Tu-Su 12:00-22:00", why: "Tacos and whiskey on a forecourt" }
dayTrips:
  - { name: Oak Park, at: [41.8900, -87.7980], by: metro, minutes: 45, how: "Ride the Green Line to Oak Park or Harlem.", about: "The suburb with more Frank Lloyd Wright buildings than anywhere else.",
      sights: [
        { name: Frank Lloyd Wright Home and Studio, is: museum, at: [41.8941, -87.7999], fame: 4, minutes: 100, tags: [architecture], setting: mixed, price: 2, hours: "10:00-16:00", book: advised, why: "Where he worked out a new kind of house", about: "After the tour, walk down Forest Avenue past his early commissions." },
        { name: Unity Temple, is: church, at: [41.8885, -87.7968], fame: 3, minutes: 50, tags: [architecture, religion], setting: indoor, price: 2, hours: "Mo-Fr 09:00-15:00; Sa 09:00-11:30", why: "A concrete cube full of amber light", about: "Wright built it for his own congregation in 1908." },
        { name: Hemingway Birthplace, is: museum, at: [41.8928, -87.7950], fame: 2, minutes: 60, tags: [history], setting: indoor, price: 2, hours: "Th-Su 13:00-17:00", kids: dull, why: "The writer's prim Victorian beginnings", about: "He spent his first six years in this turreted house." } ] }
  - { name: Milwaukee, at: [43.0350, -87.9100], by: train, minutes: 115, around: taxi, how: "Amtrak's Hiawatha takes 90 minutes from Union Station.", about: "Wisconsin's brewing city, up the lake shore.",
      sights: [
        { name: Milwaukee Art Museum, is: gallery, at: [43.0401, -87.8971], fame: 3, minutes: 120, tags: [art, architecture], setting: indoor, price: 2, hours: "We-Su 10:00-17:00", why: "A building that flaps its wings at noon", about: "Calatrava's white pavilion fronts O'Keeffes and Haitian art." },
        { name: Harley-Davidson Museum, is: museum, at: [43.0315, -87.9165], fame: 3, minutes: 110, tags: [history, science], setting: indoor, price: 2, hours: "We-Su 10:00-17:00", why: "Motorcycles from 1903 onwards", about: "The last gallery has machines to sit on." } ],
      eateries: [ { name: Milwaukee Public Market, at: [43.0353, -87.9081], cuisine: [american], price: 2, serves: [lunch], hours: "10:00-18:00", why: "Cheese curds and bratwurst" } ] }
  - { name: North Shore, at: [42.1100, -87.7400], by: car, minutes: 50, around: car, how: "Follow Sheridan Road through Evanston.", about: "Wooded lakeside suburbs.",
      sights: [
        { name: Chicago Botanic Garden, is: garden, at: [42.1490, -87.7895], fame: 3, minutes: 180, tags: [nature], setting: outdoor, price: 2, hours: "10:00-16:00; Apr-Oct 10:00-17:00", why: "Gardens spread over nine islands", about: "Prairie, bonsai and an English walled garden lie around lagoons in Glencoe." },
        { name: Bahá'í House of Worship, is: temple, at: [42.0744, -87.6843], fame: 3, minutes: 45, tags: [architecture, religion], setting: mixed, price: 0, hours: "10:00-17:00", why: "A dome of white concrete lace", about: "The nine-sided temple in Wilmette took over thirty years to build." } ] }
