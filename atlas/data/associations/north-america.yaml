# Model-written: what each guide, or the region that it is the gateway to, brings to mind.
# Help me choose matches moods against these and shows them after "Think", so each is a noun phrase.
new-york: >-
  Manhattan, Brooklyn, the Big Apple, Times Square, Central Park, the Statue of Liberty, the Empire
  State Building, yellow cabs, bagels, pastrami, delis, pizza slices, brownstones, fire escapes,
  speakeasies, cocktail bars, jazz basements, saxophones, comedy clubs, hip hop, Harlem, Gossip
  Girl, Sex and the City, Seinfeld, Home Alone, Spider-Man, the Rockefeller tree, ice rinks, the
  ball drop, the Met, MoMA, Warhol, the Yankees, Ellis Island, sneakers, Hamilton, Gatsby, the city
  that never sleeps, steam vents, rooftop water towers, hot dog carts, yellow taxis, walking fast
boston: >-
  the Freedom Trail, the Tea Party, Harvard, Fenway, the Red Sox, Cape Cod, Salem, witch trials,
  clam shacks, Vermont, Maine, covered bridges, apple picking, pumpkins, flannel, Gilmore Girls,
  Little Women, the Pilgrims, the Ivy League, the marathon, famous universities, the Fourth of July
washington: >-
  the White House, the Capitol, the Smithsonian, presidents, Lincoln, memorials, politics, free
  museums, The West Wing, space capsules, the Fourth of July
philadelphia: >-
  the Liberty Bell, the Constitution, cheesesteaks, Rocky, the Amish, Gettysburg, Benjamin Franklin,
  the Fourth of July, the Declaration of Independence
chicago: >-
  deep-dish pizza, the Windy City, the Bean sculpture, Frank Lloyd Wright, Mies van der Rohe,
  improv, Al Capone, gangsters, speakeasies, Wrigley Field, hot dogs, blues clubs, saxophones, the
  Great Lakes, house music, Ferris Bueller
new-orleans: >-
  the French Quarter, Bourbon Street, the Big Easy, second lines, trumpets, trombones, saxophones,
  Louis Armstrong, po'boys, crawfish, Sazeracs, voodoo, swamps, alligators, iron balconies,
  steamboats, the Mississippi, beads, Anne Rice, Spanish moss, porches, powdered sugar, jazz
  funerals, street musicians
nashville: >-
  the Grand Ole Opry, songwriters, hot chicken, cowboy hats, rhinestones, banjos, Johnny Cash,
  Taylor Swift, pedal taverns, Jack Daniel's, bourbon, two-stepping, biscuits, pedal steel, neon
  honky-tonks, boots and hats, fiddles
memphis: >-
  Beale Street, Sun Studio, Stax, soul, gospel, the Mississippi Delta, pulled pork, rock and roll
austin: >-
  food trucks, breakfast tacos, smoked meat, SXSW, two-stepping, dance halls, swimming holes, bats,
  the Hill Country, butcher paper, pitmasters, pedal steel
charleston: >-
  Southern charm, porches, rocking chairs, shrimp and grits, sweet tea, the Lowcountry, Spanish
  moss, pastel houses, Gullah culture, Fort Sumter, The Notebook, biscuits, oyster roasts
savannah: >-
  Spanish moss, live oaks, Southern charm, Southern Gothic, porches, sweet tea, shady squares,
  shrimp and grits, pralines
atlanta: Coca-Cola, hip hop, peaches, soul food, an aquarium, gospel
miami: >-
  South Beach, Little Havana, Cuban coffee, cigars, pastel hotels, the Everglades, airboats,
  alligators, speedboats, bottle service, convertibles, a city beach, Wynwood
key-west: >-
  the Florida Keys, key lime pie, Hemingway, Margaritaville, the Overseas Highway, marlin, deep-sea
  fishing, conch fritters
orlando: >-
  Disney World, the Magic Kingdom, Epcot, Cinderella, princesses, Elsa, Star Wars, Marvel,
  superheroes, butterbeer, Minions, rocket launches, manatees, character breakfasts, lazy rivers,
  mouse ears, wands
las-vegas: >-
  the Strip, Sin City, slot machines, dice, jackpots, wedding chapels, Elvis impersonators, buffets,
  magicians, Cirque du Soleil, residencies, the Sphere, day clubs, bottle service, boxing, the UFC,
  The Hangover, Death Valley, kitsch, a fake Eiffel Tower, showgirls, dancing fountains, quickie
  weddings
los-angeles: >-
  Beverly Hills, Malibu, Santa Monica, Venice Beach, the Walk of Fame, studio tours, the Oscars, La
  La Land, the movies, taco trucks, convertibles, skateboarding, the Lakers, Coachella, Palm
  Springs, Joshua Tree, mid-century houses, Star Wars, Marvel, palm-lined boulevards, movie sets,
  star spotting
san-francisco: >-
  the Golden Gate, Alcatraz, cable cars, fog, sourdough, Silicon Valley, Napa, Sonoma, Big Sur, the
  Pacific Coast Highway, the Castro, hippies, the Beat writers, sea otters, burritos, a red bridge,
  steep streets
san-diego: >-
  the zoo, fish tacos, La Jolla, sea lions, tide pools, Comic-Con, craft breweries, Top Gun,
  aircraft carriers, a city beach
yosemite: >-
  El Capitan, Half Dome, granite walls, big walls, Free Solo, John Muir, Ansel Adams, the Sierra
  Nevada, campfires, s'mores, black bears, park rangers, giant sequoias, the tallest cliffs
yellowstone: >-
  Old Faithful, Wyoming, Montana, the Tetons, Jackson Hole, buffalo, wolf packs, dude ranches,
  cowboys, fly fishing, trout rivers, big skies, bubbling mud, sulphur, steaming ground, park
  rangers, s'mores, geysers, bison
grand-canyon: >-
  the rim, the Colorado River, mule rides, rock strata, Route 66, Horseshoe Bend, Antelope Canyon,
  condors, park rangers, a mile-deep gorge
moab: >-
  Utah, stone arches, slickrock, mesas, buttes, slot canyons, hoodoos, Monument Valley, jeeps,
  off-roading, mountain bikes, singletrack, Westerns, Thelma and Louise, dinosaur tracks
sedona: vortexes, crystals, auras, psychics, red rocks, jeeps, Westerns, energy healers, UFOs
phoenix: saguaros, Scottsdale, spring training, desert spas, dry heat, dude ranches, snowbirds
santa-fe: >-
  adobe, Georgia O'Keeffe, green chile, pueblos, Native American art, turquoise jewellery, Taos,
  Meow Wolf, Breaking Bad, Oppenheimer, the balloon fiesta
denver: >-
  the Rockies, Red Rocks, fourteeners, Aspen, Vail, Breckenridge, craft breweries, IPAs,
  dispensaries, golden aspens
salt-lake-city: Park City, deep powder, Sundance, Mormons, genealogy, the Bonneville flats
seattle: >-
  the Space Needle, grunge, Nirvana, coffee roasters, Mount Rainier, mossy forests, Twilight, Twin
  Peaks, ferries, orcas, drizzle, Boeing, flannel
portland: >-
  food carts, Powell's Books, craft breweries, IPAs, doughnuts, pinot noir, the Oregon coast, mossy
  forests, tattoos, The Goonies, flannel
anchorage: >-
  Alaska, Denali, salmon runs, grizzlies, floatplanes, bush planes, calving glaciers, the Iditarod,
  the last frontier, Into the Wild, bald eagles, halibut, tundra, the gold rush, sea otters, fly
  fishing, bears catching salmon
honolulu: >-
  Waikiki, Oahu, Pearl Harbor, the North Shore, Pipeline, longboards, poke, shave ice, mai tais,
  tiki bars, Lilo and Stitch, Moana, Jurassic Park, a city beach, flower garlands, grass skirts,
  floral shirts
maui: the Road to Hana, Haleakalā, humpbacks, sea turtles, mai tais, rainbows, shave ice, Moana
dallas: JFK, the Cowboys, stockyards, rodeos, steakhouses, the state fair
houston: Mission Control, rodeos, Tex-Mex, Rothko
san-antonio: the Alamo, the River Walk, Spanish missions, Tex-Mex
minneapolis: the Mall of America, ten thousand lakes, the Boundary Waters
banff: >-
  the Rockies, Lake Louise, Moraine Lake, Jasper, turquoise lakes, red canoes, pine forests, log
  cabins, the Icefields Parkway, the Rocky Mountaineer, larches, skating on frozen lakes,
  heli-skiing, Mounties, impossibly blue lakes, moose
vancouver: >-
  Whistler, Stanley Park, the seawall, cedar forests, totem poles, seaplanes, mountain bikes, orcas,
  salmon, mountains and sea
victoria: >-
  Vancouver Island, Butchart Gardens, orcas, Tofino, storm watching, old-growth forests, totem
  poles, sea kayaks
toronto: >-
  the CN Tower, Niagara Falls, ice hockey, Algonquin, cottage country, canoes, the film festival
montreal: >-
  bagels, smoked meat, the jazz festival, Just for Laughs, Leonard Cohen, circus, spiral staircases,
  French Canada, ice hockey, sugar shacks
quebec-city: >-
  the Château Frontenac, the Winter Carnival, an ice hotel, French Canada, sugar shacks, toboggans,
  belugas, a snow globe, maple taffy
halifax: >-
  Nova Scotia, Peggy's Cove, lighthouses, the Cabot Trail, the Maritimes, fiddles, the Bay of Fundy,
  Anne of Green Gables, sea shanties, fog, oysters
calgary: the Stampede, rodeos, cowboys, the badlands, dinosaur bones, prairies
ottawa: skating on the canal, Parliament Hill, Mounties, tulips
