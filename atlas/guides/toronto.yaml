name: Toronto
depth: full
country: CA
region: north-america
timeZone: America/Toronto
at: [43.6500, -79.3840]
categories: [city]
tagline: The world's kitchens on one lake shore
expect: >-
  Toronto is a wall of glass towers on Lake Ontario with low brick neighbourhoods behind, in which about half the people were born abroad.
  It is safe and easy, and more rewarding for eating and wandering than for monuments.
  Summers are humid and full of street festivals, and winters raw. Roadworks are everywhere, and tax and tip add about a third to menu prices.
highlights: [The skyline from the island ferry, A peameal sandwich at St Lawrence Market, An afternoon in Kensington Market, The spray at Niagara Falls]
bestMonths: [5, 6, 7, 8, 9, 10]
nights: [3, 5]
climate:
  highC: [0, 1, 5, 12, 19, 24, 27, 26, 22, 15, 8, 3]
  lowC: [-7, -6, -2, 4, 10, 15, 18, 18, 14, 8, 2, -3]
  rainDays: [10, 8, 8, 9, 9, 8, 8, 8, 8, 9, 9, 9]
closingDays: Dec 25 off
transport:
  mode: tram
  kmh: 16
  accessMinutes: 9
  advice: >-
    Tap a bank card on the TTC's subway, streetcars and buses; one fare lasts two hours. The subway is quick north and south, and streetcars are slow east and west.
    In winter the underground PATH links most of downtown.
  links: [[Downtown, Yorkville, metro, 18], [Downtown, Midtown, metro, 28], [Old Town, Yorkville, metro, 25], [Waterfront, Yorkville, metro, 25], [Waterfront, Midtown, metro, 35]]
areas:
  - { name: Downtown, at: [43.6520, -79.3830], stay: true, about: "Bank towers, theatres and the main subway loop." }
  - { name: Waterfront, aka: [Harbourfront], at: [43.6410, -79.3850], stay: true, about: "The tower, the stadiums and the ferry docks." }
  - { name: Old Town, at: [43.6500, -79.3680], stay: true, about: "Victorian brick around the market." }
  - { name: Kensington and Chinatown, at: [43.6540, -79.3980], about: "Fruit stalls and cheap food on either side of Spadina." }
  - { name: Yorkville, aka: [The Annex], at: [43.6690, -79.3950], stay: true, about: "Museums and smart shops beside the university." }
  - { name: West End, aka: [Queen West, Ossington], at: [43.6470, -79.4170], about: "Independent shops and most of the good bars." }
  - { name: Midtown, at: [43.6820, -79.3880], about: "Mansions and ravines above the old shoreline." }
  - { name: Riverdale, aka: [The Danforth], at: [43.6720, -79.3560], about: "Family streets on both banks of the Don valley." }
  - { name: High Park, at: [43.6500, -79.4630], about: "The green western end of the streetcar lines." }
  - { name: Don Mills, at: [43.7253, -79.3322], about: "A post-war suburb to the north-east." }
hubs:
  - { name: Toronto Pearson Airport, is: airport, code: YYZ, at: [43.6820, -79.6120], by: train, minutes: 40, how: "The UP Express runs from Terminal 1 to Union Station every 15 minutes." }
  - { name: Billy Bishop Airport, is: airport, code: YTZ, at: [43.6320, -79.3960], by: taxi, minutes: 20, how: "Walk through the tunnel to the mainland for a taxi, shuttle or streetcar." }
  - { name: Union Station, is: station, at: [43.6453, -79.3806], by: walk, minutes: 10, how: "Walk north up Bay or York Street, or take subway Line 1." }
dishes:
  - { name: a peameal bacon sandwich, for: meal, about: "Thick slices of cornmeal-crusted pork loin on a soft roll." }
  - { name: a Jamaican patty, for: snack, about: "Spiced beef in yellow pastry, sold even in subway stations." }
  - { name: roti, for: meal, about: "Caribbean or Indian curry folded into a huge flatbread." }
  - { name: a butter tart, for: snack, about: "Ontario's runny sugar tart, with or without raisins." }
  - { name: icewine, for: drink, about: "Very sweet Niagara wine from grapes picked frozen." }
sights:
  - { name: CN Tower, is: viewpoint, area: Waterfront, at: [43.6426, -79.3871], fame: 5, minutes: 90, tags: [views, architecture], setting: indoor, price: 3, hours: "10:00-21:00", best: sunset, book: advised, kids: great,
      why: "A glass floor 342 metres up", about: "On a clear day the mist of Niagara shows across the lake." }
  - { name: Royal Ontario Museum, aka: [ROM], is: museum, area: Yorkville, at: [43.6677, -79.3948], fame: 5, minutes: 165, tags: [history, science, art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:30; Jul-Aug 10:00-17:30", kids: great,
      why: "Dinosaurs and Chinese temple murals", about: "Canada's largest museum bursts out of its old walls in a metal crystal." }
  - { name: Toronto Islands, aka: [Centre Island], is: boat, area: Waterfront, at: [43.6405, -79.3753], fame: 5, minutes: 220, tags: [views, nature, beach], setting: outdoor, price: 1, hours: "09:00-17:00; May 15-Sep 08:00-21:00", kids: great, daylight: true, everyDay: true,
      why: "Car-free parks facing the skyline", about: "A short ferry ride reaches beaches, cottages and bicycles for hire.", tip: "From mid-October to mid-April boats go only to Ward's Island." }
  - { name: St Lawrence Market, is: market, area: Old Town, at: [43.6487, -79.3716], fame: 4, minutes: 60, tags: [food, local-life], setting: indoor, price: 0, hours: "Tu-Fr 09:00-19:00; Sa 07:00-17:00; Su 10:00-17:00", best: morning,
      why: "Bacon, mustard and cheddar to sample", about: "The brick hall swallowed the first city hall, whose front survives inside." }
  - { name: Distillery District, is: quarter, area: Old Town, at: [43.6503, -79.3596], fame: 4, minutes: 75, tags: [architecture, shopping, history], setting: outdoor, price: 0, hours: "10:00-21:00",
      why: "Brick lanes of a Victorian whisky works", about: "Galleries and chocolatiers fill it, and the winter market needs a ticket at peak times." }
  - { name: Kensington Market, is: quarter, area: Kensington and Chinatown, at: [43.6547, -79.4005], fame: 4, minutes: 75, tags: [food, local-life, shopping], setting: outdoor, price: 0, hours: "11:00-19:00",
      why: "Every wave of migrants left a shop", about: "Painted houses sell vintage coats, empanadas and spices." }
  - { name: Art Gallery of Ontario, aka: [AGO], is: gallery, area: Kensington and Chinatown, at: [43.6537, -79.3925], fame: 4, minutes: 135, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:30-17:00; We,Fr 10:30-21:00",
      why: "The Group of Seven, in Gehry's timber", about: "It also has Inuit carving and a hall of Henry Moore plasters." }
  - { name: Casa Loma, is: castle, area: Midtown, at: [43.6780, -79.4094], fame: 4, minutes: 110, tags: [architecture, history], setting: mixed, price: 3, hours: "09:30-17:00", kids: great, effort: moderate,
      why: "The castle that ruined its owner", about: "An electricity tycoon's 98 rooms come with secret stairs and a tunnel to the stables." }
  - { name: Ripley's Aquarium of Canada, is: aquarium, area: Waterfront, at: [43.6424, -79.3860], fame: 4, minutes: 110, tags: [animals], setting: indoor, price: 3, hours: "09:00-21:00", kids: great, everyDay: true,
      why: "A moving walkway under the sharks", about: "Evenings are calmest for the wall of jellyfish." }
  - { name: Nathan Phillips Square, aka: [Toronto City Hall], is: square, area: Downtown, at: [43.6525, -79.3835], fame: 4, minutes: 30, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "The lit sign and two curved towers", about: "The pool in front of the 1965 city hall becomes a free rink in winter." }
  - { name: Hockey Hall of Fame, is: museum, area: Downtown, at: [43.6472, -79.3777], fame: 3, minutes: 95, tags: [sport], setting: indoor, price: 2, hours: "10:00-17:00; Jan 1 off", kids: great,
      why: "Touch the Stanley Cup", about: "The trophy stands in a domed banking hall, above games where you face a virtual goalie." }
  - { name: Harbourfront, is: quarter, area: Waterfront, at: [43.6387, -79.3825], fame: 3, minutes: 50, tags: [views], setting: outdoor, price: 0, hours: "24/7",
      why: "Wavy boardwalks along the lake", about: "Queens Quay links small parks, tall ships and a summer stage." }
  - { name: Chinatown, is: quarter, area: Kensington and Chinatown, at: [43.6529, -79.3980], fame: 3, minutes: 40, tags: [food, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Dumplings made in the windows", about: "Herbalists and greengrocers crowd the crossing of Spadina and Dundas." }
  - { name: Graffiti Alley, is: landmark, area: Kensington and Chinatown, at: [43.6477, -79.3995], fame: 3, minutes: 25, tags: [art], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Three blocks of tolerated spray paint", about: "Rush Lane runs behind the shops of Queen Street West." }
  - { name: Trinity Bellwoods and Queen West, is: quarter, area: West End, at: [43.6455, -79.4130], fame: 3, minutes: 75, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "24/7", best: afternoon, daylight: true,
      why: "Small shops and a park full of picnics", about: "Keep an eye out for the white squirrels." }
  - { name: Ossington Avenue, is: nightlife, area: West End, at: [43.6470, -79.4200], fame: 3, minutes: 85, tags: [nightlife, food], setting: mixed, price: 2, hours: "17:00-01:00", best: evening, kids: no,
      why: "Wine bars in old garages", about: "Bellwoods Brewery is the usual start between Queen and Dundas." }
  - { name: Bata Shoe Museum, is: museum, area: Yorkville, at: [43.6673, -79.4001], fame: 3, minutes: 60, tags: [history, art], setting: indoor, price: 1, hours: "Mo-Sa 10:00-17:00; Su 12:00-17:00",
      why: "4,500 years of footwear", about: "Sealskin boots and chestnut-crushing clogs share a building shaped like a shoebox." }
  - { name: Aga Khan Museum, is: museum, area: Don Mills, at: [43.7253, -79.3322], fame: 3, minutes: 100, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:30", kids: dull,
      why: "Persian miniatures in white granite", about: "Fumihiko Maki's building faces five black reflecting pools." }
  - { name: High Park trails, aka: [High Park], is: park, area: High Park, at: [43.6530, -79.4650], fame: 3, minutes: 100, tags: [nature, animals], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Oak savannah and a free little zoo", about: "Crowds come for the cherry blossom by Grenadier Pond around the start of May." }
  - { name: Evergreen Brick Works, is: park, area: Midtown, at: [43.6847, -79.3654], fame: 3, minutes: 85, tags: [nature, history], setting: mixed, price: 0, hours: "09:00-17:00", kids: great,
      why: "Turtles in a reclaimed clay quarry", about: "Old kilns host a Saturday farmers' market, and a free shuttle runs from Broadview station." }
  - { name: Eaton Centre, aka: [Toronto Eaton Centre], is: shop, area: Downtown, at: [43.6544, -79.3807], fame: 3, minutes: 55, tags: [shopping], setting: indoor, price: 0, hours: "Mo-Sa 10:00-21:00; Su 11:00-19:00",
      why: "Sixty geese under a glass vault", about: "Michael Snow's flock hangs at the south end of the city's main mall." }
  - { name: University of Toronto, aka: [Hart House], is: quarter, area: Yorkville, at: [43.6628, -79.3957], fame: 3, minutes: 50, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Cloisters where insulin was found", about: "Philosopher's Walk leads from Bloor Street to King's College Circle." }
  - { name: Yorkville lanes, is: quarter, area: Yorkville, at: [43.6703, -79.3920], fame: 2, minutes: 45, tags: [shopping, art], setting: outdoor, price: 0, hours: "24/7",
      why: "Folk clubs turned fashion houses", about: "A 650-tonne slab of ancient granite serves as the local bench." }
  - { name: Gardiner Museum, is: gallery, area: Yorkville, at: [43.6682, -79.3931], fame: 2, minutes: 55, tags: [art], setting: indoor, price: 2, hours: "10:00-17:00",
      why: "Clay, from Maya pots to Meissen", about: "A small museum devoted entirely to ceramics." }
  - { name: Fort York, is: castle, area: Waterfront, at: [43.6388, -79.4045], fame: 2, minutes: 70, tags: [history], setting: mixed, price: 0, hours: "We-Su 11:00-16:00", kids: great,
      why: "1812 barracks among the condos", about: "The Americans captured it, and the British burned Washington in reply." }
  - { name: Gooderham Building, aka: [Flatiron Building, Berczy Park], is: landmark, area: Old Town, at: [43.6484, -79.3744], fame: 3, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A red wedge and a fountain of dogs", about: "Twenty-seven iron hounds spout water behind the flatiron of 1892." }
  - { name: Allan Gardens Conservatory, is: garden, area: Downtown, at: [43.6617, -79.3747], fame: 2, minutes: 35, tags: [nature], setting: indoor, price: 0, hours: "10:00-17:00", everyDay: true,
      why: "Bananas and cacti, even in February", about: "The free glasshouses spread from a palm dome of 1910." }
  - { name: Riverdale Farm, is: zoo, area: Riverdale, at: [43.6670, -79.3615], fame: 2, minutes: 65, tags: [animals, architecture], setting: outdoor, price: 0, hours: "09:00-17:00", kids: great, everyDay: true,
      why: "Pigs and goats in Cabbagetown", about: "Walk there through streets of bay-and-gable Victorian houses." }
  - { name: Riverdale Park East, is: viewpoint, area: Riverdale, at: [43.6700, -79.3540], fame: 2, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Sundown behind the towers", about: "A grass bank on Broadview Avenue doubles as the toboggan hill." }
  - { name: Little Canada, is: museum, area: Downtown, at: [43.6567, -79.3805], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 3, hours: "10:00-17:30", kids: great,
      why: "The whole country in moving miniature", about: "Night falls every fifteen minutes on tiny Quebec, Ottawa and Niagara." }
  - { name: Spadina Museum, is: museum, area: Midtown, at: [43.6790, -79.4083], fame: 2, minutes: 60, tags: [history], setting: mixed, price: 0, hours: "We-Su 11:00-16:30",
      why: "A rich family's 1920s, left intact", about: "Free tours show the house next door to Casa Loma." }
  - { name: The Power Plant, is: gallery, area: Waterfront, at: [43.6384, -79.3819], fame: 2, minutes: 40, tags: [art], setting: indoor, price: 0, hours: "We-Su 11:00-18:00", kids: dull,
      why: "New art beneath an old smokestack", about: "It has no collection and closes while shows are changed." }
  - { name: The Rex, is: nightlife, area: Downtown, at: [43.6506, -79.3884], fame: 2, minutes: 95, tags: [music, nightlife], setting: indoor, price: 2, hours: "17:00-24:00", best: evening, kids: dull,
      why: "Jazz nightly in a plain hotel bar", about: "Students and veterans share the bill on Queen Street." }
  - { name: The Second City Toronto, is: show, area: Waterfront, at: [43.6415, -79.3803], fame: 2, minutes: 115, tags: [nightlife], setting: indoor, price: 3, hours: "Tu-Su 19:10-21:25", best: evening, book: advised, kids: no,
      why: "The troupe that launched John Candy", about: "Topical sketch revues play at One York Street." }
  - { name: Roundhouse Park, aka: [Toronto Railway Museum], is: park, area: Waterfront, at: [43.6410, -79.3860], fame: 2, minutes: 35, tags: [history], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Old locomotives and a brewery", about: "Engines stand round a working turntable at the foot of the tower." }
  - { name: Museum of Contemporary Art Toronto, aka: [MOCA], is: gallery, area: West End, at: [43.6546, -79.4452], fame: 2, minutes: 65, tags: [art], setting: indoor, price: 1, hours: "We-Su 11:00-18:00", kids: dull,
      why: "Installations in an aluminium factory", about: "Three raw floors on Sterling Road are rehung, and briefly closed, twice a year." }
  - { name: Ontario Legislative Building, aka: [Queen's Park], is: landmark, area: Yorkville, at: [43.6625, -79.3916], fame: 2, minutes: 45, tags: [history, architecture], setting: indoor, price: 0, hours: "Mo-Fr 09:00-16:00", book: advised, kids: dull,
      why: "The province's pink sandstone seat", about: "Short free tours show the carved chamber of 1893; bring photo ID." }
eateries:
  - { name: Carousel Bakery, area: Old Town, at: [43.6488, -79.3717], cuisine: [sandwiches], price: 1, serves: [breakfast, lunch], hours: "Tu-Sa 09:00-16:00; Su 10:00-16:00", why: "The peameal sandwich to try first" }
  - { name: Canoe, area: Downtown, at: [43.6475, -79.3810], cuisine: [canadian], price: 4, serves: [lunch, dinner], hours: "Mo-Fr 11:45-14:00,17:00-22:00; Sa 17:00-22:00", book: required, kids: dull, why: "Canadian produce on the 54th floor" }
  - { name: Pai, area: Downtown, at: [43.6479, -79.3886], cuisine: [thai], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-22:00", book: advised, why: "Khao soi in a packed basement" }
  - { name: Richmond Station, area: Downtown, at: [43.6514, -79.3793], cuisine: [canadian], price: 3, serves: [lunch, dinner], hours: "11:30-14:30,17:00-22:00", book: advised, why: "Farm cooking and a noted burger" }
  - { name: The Senator, area: Downtown, at: [43.6557, -79.3789], cuisine: [diner], price: 2, serves: [breakfast, lunch], hours: "Tu-Su 08:00-14:30", why: "Breakfast in 1948 booths" }
  - { name: Barberian's Steak House, area: Downtown, at: [43.6576, -79.3823], cuisine: [steak], price: 4, serves: [dinner], hours: "17:00-23:00", book: advised, why: "Where Burton proposed to Taylor" }
  - { name: Terroni Adelaide, area: Old Town, at: [43.6509, -79.3757], cuisine: [italian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 12:00-22:00", why: "Southern Italian in an old courthouse" }
  - { name: El Catrin, area: Old Town, at: [43.6507, -79.3585], cuisine: [mexican], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", why: "Tacos under a two-storey mural" }
  - { name: Amsterdam Brewhouse, area: Waterfront, at: [43.6380, -79.3848], cuisine: [pub], price: 2, serves: [lunch, dinner, drinks], hours: "11:30-23:00", why: "A lakeside deck with its own beer" }
  - { name: Mother's Dumplings, area: Kensington and Chinatown, at: [43.6571, -79.3995], cuisine: [chinese], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-21:00", kids: great, why: "North-eastern dumplings by the dozen" }
  - { name: Swatow, area: Kensington and Chinatown, at: [43.6538, -79.3981], cuisine: [cantonese], price: 1, serves: [lunch, dinner], hours: "11:00-22:30", why: "Shrimp dumpling soup, no frills" }
  - { name: Seven Lives, area: Kensington and Chinatown, at: [43.6544, -79.4004], cuisine: [tacos], price: 1, serves: [lunch], hours: "We-Su 12:00-19:00", why: "Overloaded Baja fish tacos" }
  - { name: Rasta Pasta, area: Kensington and Chinatown, at: [43.6542, -79.4003], cuisine: [jamaican], price: 1, serves: [lunch], hours: "Tu-Su 11:30-19:00", why: "Jerk chicken from a pavement drum" }
  - { name: Pizzeria Libretto, area: West End, at: [43.6490, -79.4204], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", kids: great, why: "Blistered Neapolitan on Ossington" }
  - { name: Bar Raval, area: West End, at: [43.6559, -79.4099], cuisine: [spanish], price: 3, serves: [dinner, drinks], hours: "13:00-24:00", kids: no, why: "Pintxos inside swirling mahogany" }
  - { name: Sassafraz, area: Yorkville, at: [43.6703, -79.3912], cuisine: [french, canadian], price: 3, serves: [lunch, dinner], hours: "11:30-22:00", why: "The film festival's yellow house" }
  - { name: Allen's, area: Riverdale, at: [43.6763, -79.3570], cuisine: [pub], price: 2, serves: [lunch, dinner], hours: "12:00-22:00", why: "A burger under the back-yard willows" }
  - { name: Grenadier Café, area: High Park, at: [43.6465, -79.4658], cuisine: [cafe], price: 1, serves: [breakfast, lunch], hours: "08:00-16:00", kids: great, why: "Cheap eggs in the middle of the park" }
dayTrips:
  - { name: Niagara Falls, at: [43.0850, -79.0780], by: train, minutes: 155, how: "GO trains run from Union Station, and a combined ticket covers the WEGO buses at the falls.", about: "The great cataract, best seen from the Canadian bank.",
      sights: [
        { name: Horseshoe Falls, aka: [Table Rock], is: viewpoint, at: [43.0790, -79.0785], fame: 5, minutes: 55, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", kids: great, why: "Stand a few steps from the brink", about: "A railed promenade runs from the lip to opposite the American Falls." },
        { name: Niagara boat trip, aka: [Niagara City Cruises], is: boat, at: [43.0893, -79.0730], fame: 4, minutes: 65, tags: [adventure, nature], setting: outdoor, price: 3, hours: "May-Nov 10:00-17:00", kids: great, why: "Into the spray in a red poncho", about: "The boat holds its place for some minutes inside the horseshoe." },
        { name: Journey Behind the Falls, is: activity, at: [43.0792, -79.0783], fame: 3, minutes: 55, tags: [nature], setting: mixed, price: 2, hours: "10:00-17:00", why: "Tunnels behind the curtain", about: "A lift drops through the rock to a deck at the foot of the water." } ],
      eateries: [ { name: Table Rock House Restaurant, at: [43.0788, -79.0788], cuisine: [canadian], price: 3, serves: [lunch, dinner], hours: "11:30-20:00", book: advised, why: "The closest table to the edge" } ] }
  - { name: Niagara-on-the-Lake, at: [43.2550, -79.0715], by: car, minutes: 100, around: car, how: "Follow the QEW round the lake.", about: "A prim Loyalist town among vineyards.",
      sights: [
        { name: Queen Street heritage district, is: quarter, at: [43.2553, -79.0720], fame: 3, minutes: 80, tags: [shopping, architecture], setting: outdoor, price: 0, hours: "24/7", why: "Flower baskets, jam shops and theatres", about: "It was rebuilt after American troops burned it in 1813." },
        { name: Fort George, is: castle, at: [43.2505, -79.0615], fame: 2, minutes: 80, tags: [history], setting: outdoor, price: 1, hours: "May 20-Aug 10:00-17:00; Sep,Oct We-Su 10:00-16:00", kids: great, why: "Redcoats firing muskets", about: "The stockade faces its American rival across the river." },
        { name: Inniskillin winery, is: activity, at: [43.2110, -79.0640], fame: 3, minutes: 60, tags: [food], setting: indoor, price: 2, hours: "11:00-17:00", kids: dull, why: "The estate that made icewine famous", about: "Tastings are poured in a 1920s barn." } ] }
  - { name: Kleinburg, at: [43.8400, -79.6250], by: car, minutes: 50, around: car, how: "Take Highway 400 north to Major Mackenzie Drive.", about: "A village above the wooded Humber valley.",
      sights: [
        { name: McMichael Canadian Art Collection, is: gallery, at: [43.8410, -79.6190], fame: 3, minutes: 130, tags: [art, nature], setting: mixed, price: 2, hours: "Tu-Su 10:00-17:00", why: "Northern landscapes in log galleries", about: "Six of the Group of Seven are buried in the grounds, near Tom Thomson's shack." },
        { name: Kortright Centre, is: nature, at: [43.8310, -79.5920], fame: 2, minutes: 85, tags: [nature], setting: outdoor, price: 1, hours: "09:30-16:00", kids: great, why: "Maple woods, tapped in March", about: "Easy trails drop to a marsh boardwalk." } ] }
